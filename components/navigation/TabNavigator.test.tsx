import { fireEvent, screen } from '@testing-library/react-native';

import { createLibrary } from '@/test/records';
import { advanceTime, renderApp } from '@/test/renderApp';
import { pressButton } from '@/test/userActions';

import { TABS } from './tabs';

const PRELOAD_STEP_MS = 2000;

async function renderWithPreloadedTabs() {
  await renderApp({ data: createLibrary() });
  for (let index = 0; index < TABS.length; index += 1) await advanceTime(PRELOAD_STEP_MS);
}

it('mounts a tab before its first visit', async () => {
  await renderWithPreloadedTabs();

  expect(screen.getByText('Banana', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('hides a preloaded tab from screen readers', async () => {
  await renderWithPreloadedTabs();

  expect(screen.queryByText('Banana')).toBeNull();
});

it('shows a change that was made while the tab was hidden', async () => {
  await renderWithPreloadedTabs();
  for (const name of ['Cards', 'Banana', 'Delete card', 'Delete']) await pressButton(name);

  await pressButton('Lessons');

  expect(screen.getByText(/5 cards/)).toBeOnTheScreen();
});

it('keeps "Student mode" in the header of a scrolled tab', async () => {
  const { getPathname } = await renderApp({ url: '/cards', data: createLibrary() });
  const nativeEvent = {
    contentOffset: { x: 0, y: 200 },
    contentSize: { width: 390, height: 2000 },
    layoutMeasurement: { width: 390, height: 844 },
  };
  fireEvent.scroll(await screen.findByText('Banana'), { nativeEvent });

  await pressButton('Student mode');

  expect(getPathname()).toBe('/student');
});
