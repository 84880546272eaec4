import { createHistory, createLocalTime } from '@/test/resultRecords';

import { groupSessionsByDay } from './groupSessionsByDay';

it('starts a new day heading at local midnight', () => {
  const times = [createLocalTime(1, 23, 59), createLocalTime(2, 0, 0), createLocalTime(2, 23, 59)];
  const items = groupSessionsByDay(createHistory(...times.map((startedAt) => ({ startedAt }))));
  expect(items.map(({ type }) => type)).toEqual(['day', 'session', 'session', 'day', 'session']);
});
