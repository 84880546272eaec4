import { createHistory, createLocalTime } from '@/test/resultRecords';

import { filterByPeriod } from './sessionFilter';

it('takes a week as today and the six local days before it', () => {
  const summaries = createHistory(
    { id: 'before', startedAt: createLocalTime(3, 23, 59) },
    { id: 'within', startedAt: createLocalTime(4, 0, 0) },
  );
  const nowMs = Date.parse(createLocalTime(10, 15));
  expect(filterByPeriod(summaries, 'week', nowMs).map(({ id }) => id)).toEqual(['within']);
});
