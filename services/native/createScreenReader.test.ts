import { AccessibilityInfo } from 'react-native';

import { flushPromises } from '@/test/flushPromises';

import { createScreenReader } from './createScreenReader';

const screenReader = createScreenReader();
const listeners = new Map();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  AccessibilityInfo.addEventListener.mockImplementation((eventName, listener) => {
    listeners.set(eventName, listener);
    return { remove: () => listeners.delete(eventName) };
  });
});

async function startAnnouncement(text) {
  const onEnd = jest.fn();
  screenReader.announceText(text).then(onEnd);
  await flushPromises();
  return onEnd;
}

async function finishAnnouncement(announcement) {
  listeners.get('announcementFinished')({ announcement, success: true });
  await flushPromises();
}

it('queues each of two equal announcements', async () => {
  await startAnnouncement('Apple');
  await startAnnouncement('Apple');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
    ['Apple', { queue: true }],
    ['Apple', { queue: true }],
  ]);
});

it('resolves when the system reports the end of the announcement', async () => {
  const onEnd = await startAnnouncement('Correct');

  await finishAnnouncement('Correct');

  expect(onEnd).toHaveBeenCalled();
});

it('keeps waiting when another announcement ends', async () => {
  const onEnd = await startAnnouncement('Correct');

  await finishAnnouncement('Apple');

  expect(onEnd).not.toHaveBeenCalled();
});

it('resolves after a timeout when no end is reported', async () => {
  const onEnd = await startAnnouncement('Correct');

  await jest.advanceTimersByTimeAsync(3000);

  expect(onEnd).toHaveBeenCalled();
});

it('resolves at once without a screen reader', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);

  expect(await startAnnouncement('Correct')).toHaveBeenCalled();
});

it('reports changes until the listener unsubscribes', () => {
  const onChange = jest.fn();
  const unsubscribe = screenReader.addChangeListener(onChange);

  listeners.get('screenReaderChanged')(true);
  unsubscribe();
  listeners.get('screenReaderChanged')?.(false);

  expect(onChange.mock.calls).toEqual([[true]]);
});

it('moves the cursor to a view', () => {
  const view = {};

  screenReader.focusView(view);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, 'focus');
});
