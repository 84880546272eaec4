import { getResetState } from '@/lib/pin/pinLock';
import { restartStore, runBackgroundTasks, startStore } from '@/test/startStore';

import { alignPinLockWithClock, requestPinReset, setPin, verifyPin } from './pinThunks';

const HOUR_MS = 3_600_000;
const START_MS = Date.parse('2027-01-04T09:00:00.000Z');

beforeEach(() => jest.useFakeTimers({ now: START_MS }));

async function startWithPin(failureCount = 0) {
  const { store, services } = await startStore();
  await store.dispatch(setPin('2468'));
  for (let index = 0; index < failureCount; index++) await store.dispatch(verifyPin('0000'));
  return { store, services };
}

const getLock = (store) => store.getState().data.settings.pinLock;
const getResetStatus = (store) => getResetState(getLock(store), Date.now()).status;

it('stores the same PIN as a different hash each time', async () => {
  const first = await startWithPin();
  const second = await startWithPin();
  expect(getLock(first.store).hash).toMatch(/^[0-9a-f]{64}$/);
  expect(getLock(first.store).hash).not.toBe(getLock(second.store).hash);
});

it('accepts the PIN after four wrong tries', async () => {
  const { store } = await startWithPin(4);
  expect(await store.dispatch(verifyPin('2468'))).toBe(true);
});

it.each([
  [29_999, false],
  [30_000, true],
])('after five wrong tries and %i ms, accepts the PIN: %s', async (elapsedMs, expected) => {
  const { store } = await startWithPin(5);
  jest.setSystemTime(START_MS + elapsedMs);
  expect(await store.dispatch(verifyPin('2468'))).toBe(expected);
});

it('keeps the failure count across a restart', async () => {
  const store = await restartStore((await startWithPin(4)).services);
  await store.dispatch(verifyPin('0000'));
  expect(await store.dispatch(verifyPin('2468'))).toBe(false);
});

it('keeps the lockout across a restart', async () => {
  const store = await restartStore((await startWithPin(5)).services);
  expect(await store.dispatch(verifyPin('2468'))).toBe(false);
});

it('clears the failure count on the right PIN', async () => {
  const { store } = await startWithPin(4);
  await store.dispatch(verifyPin('2468'));
  expect(getLock(store).failureCount).toBe(0);
});

it.each(['2468', '0000'])('throws for the PIN %s while attempts cannot be stored', async (pin) => {
  const { store, services } = await startWithPin();
  await runBackgroundTasks();
  services.disk.failWrites();
  await expect(store.dispatch(verifyPin(pin))).rejects.toThrow();
});

describe('a reset', () => {
  it.each([
    [23.9, 'waiting'],
    [24, 'available'],
    [47.9, 'available'],
    [48, 'none'],
  ])('has after %f hours the status %s', async (elapsedHours, expected) => {
    const { store } = await startWithPin();
    await store.dispatch(requestPinReset());
    jest.setSystemTime(START_MS + elapsedHours * HOUR_MS);
    expect(getResetStatus(store)).toBe(expected);
  });

  it.each([
    ['2468', 'none'],
    ['0000', 'waiting'],
  ])('has after the PIN %s the status %s', async (pin, expected) => {
    const { store } = await startWithPin();
    await store.dispatch(requestPinReset());
    await store.dispatch(verifyPin(pin));
    expect(getResetStatus(store)).toBe(expected);
  });

  it('waits 24 hours, not a year, after the clock moves back a year', async () => {
    const { store } = await startWithPin();
    await store.dispatch(requestPinReset());
    jest.setSystemTime(START_MS - 365 * 24 * HOUR_MS);
    await store.dispatch(alignPinLockWithClock());
    expect(getResetState(getLock(store), Date.now())).toEqual({
      status: 'waiting',
      availableAtMs: Date.now() + 24 * HOUR_MS,
    });
  });
});
