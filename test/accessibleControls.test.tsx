import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { listRouteUrls } from './listRouteUrls';
import { openLesson, playLesson } from './playLesson';
import { createCard, createCategory, createLibrary, createSession, createStudent } from './records';
import { renderApp } from './renderApp';
import { pressButton, pressControl } from './userActions';

/** One record of each kind has this id, so that every route with a parameter finds its record. */
const RECORD_ID = 'record';
const TYPES_WITH_NATIVE_ROLE = ['TextInput', 'RCTSwitch', 'AndroidSwitch'];

function openUrl(url) {
  const data = {
    ...createLibrary({ id: RECORD_ID }),
    students: [createStudent({ id: RECORD_ID })],
  };
  data.cards.push(createCard({ id: RECORD_ID, label: 'Kite' }));
  data.categories.push(createCategory({ id: RECORD_ID, name: 'Toys', cardIds: [RECORD_ID] }));
  const sessions = [createSession({ id: RECORD_ID, lessonId: RECORD_ID, studentId: RECORD_ID })];
  const mode = /^\/(student$|play\/)/.test(url) ? 'student' : 'author';
  return renderApp({ url, data, sessions, settings: { mode } });
}

function listControls() {
  return screen.UNSAFE_root.findAll(
    ({ type, props }) =>
      typeof type === 'string' &&
      props.accessible !== false &&
      (props.onClick !== undefined || TYPES_WITH_NATIVE_ROLE.includes(type)),
  );
}

/** Reads `accessibilityLabel`, the prop that reaches the native view. */
function getRoleAndName({ type, props }) {
  return {
    role: TYPES_WITH_NATIVE_ROLE.includes(type) ? type : props.role,
    // Jest's TextInput mock omits the real component's translation of aria-label.
    name: type === 'TextInput' ? props['aria-label'] : props.accessibilityLabel,
  };
}

function isMissingRoleOrName(control) {
  const { role, name } = getRoleAndName(control);
  return !role || !name;
}

function isExposedToAccessibility(control) {
  return !isHiddenFromAccessibility(control);
}

function expectRolesAndNames() {
  const controls = listControls();
  const invalidControls = controls.filter(isMissingRoleOrName).filter(isExposedToAccessibility);
  expect(controls.some(isExposedToAccessibility)).toBe(true);
  expect(invalidControls.map(getRoleAndName)).toEqual([]);
}

describe('every control has a role and a name', () => {
  it.each(listRouteUrls('app', RECORD_ID))('on %s', async (url) => {
    await openUrl(url);

    expectRolesAndNames();
  });

  it.each([
    ['/', [/^More options/, 'Print']],
    ['/cards', ['Select', 'Select all', 'Add to category']],
    ['/card/record', ['Change']],
    ['/card/record', ['Crop']],
    ['/card/record', ['Record your own voice']],
    ['/category/record', ['Choose cards']],
    ['/lesson/record', [/^Teaching options/]],
    ['/results', ['Report']],
    ['/settings', ['Set a PIN']],
    ['/share', [/^Back up everything/]],
    ['/student', ['Send results']],
  ])('on %s after pressing %p', async (url, buttonNames) => {
    await openUrl(url);

    for (const name of buttonNames) await pressButton(name);

    expectRolesAndNames();
  });

  it('on Progress', async () => {
    await openUrl('/results');

    await pressControl('radio', 'Progress');

    expectRolesAndNames();
  });

  it('on the sheet that merges a student', async () => {
    const students = [createStudent({ id: RECORD_ID }), createStudent({ name: 'Noor' })];
    await renderApp({ url: `/students/${RECORD_ID}`, data: { students } });

    await pressButton(/^Merge into another student/);

    expectRolesAndNames();
  });

  it('on Summary', async () => {
    await openUrl('/student');

    await openLesson();
    await playLesson();

    expectRolesAndNames();
  });
});
