import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

const FRAME_DURATION_MS = 17;

type HostElement = ReturnType<typeof screen.getByRole>;

export function getButton(name: string | RegExp): HostElement {
  return screen.getByRole('button', { name });
}

/** Tries the label first, because a role query with a name checks twice for hidden ancestors. */
function getControl(role: string, name: string | RegExp): HostElement {
  const [control, ...otherControls] = screen
    .queryAllByLabelText(name)
    .filter(({ props }) => props.accessible && props.role === role);
  return control && otherControls.length === 0 ? control : screen.getByRole(role, { name });
}

/** Presses a control, then settles its effects, including a sheet that opens on the next frame. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await waitFor(() => getControl(role, name)));
  await advanceTime(0);
  await advanceTime(FRAME_DURATION_MS);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

/** Queries by label, because `getByRole('switch')` finds nothing under the Android preset. */
export async function setSwitch(label: string, value: boolean): Promise<void> {
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
  await advanceTime(0);
}

export async function chooseOption(buttonName: string | RegExp, optionName: string): Promise<void> {
  await pressButton(buttonName);
  await pressControl('radio', optionName);
}
