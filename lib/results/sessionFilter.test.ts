import { indexById } from '@/lib/library/indexById';
import { createLesson, createStudent } from '@/test/records';
import { createHistory, createLocalTime } from '@/test/resultRecords';

import { groupSessionsByDay } from './groupSessionsByDay';
import { filterByPeriod } from './sessionFilter';
import { groupByLesson, groupByStudent } from './sessionGroups';

it('starts a new day heading at local midnight', () => {
  const times = [createLocalTime(1, 23, 59), createLocalTime(2, 0, 0), createLocalTime(2, 23, 59)];
  const items = groupSessionsByDay(createHistory(...times.map((startedAt) => ({ startedAt }))));
  expect(items.map(({ type }) => type)).toEqual(['day', 'session', 'session', 'day', 'session']);
});

it('takes a week as today and the six local days before it', () => {
  const summaries = createHistory(
    { id: 'before', startedAt: createLocalTime(3, 23, 59) },
    { id: 'within', startedAt: createLocalTime(4, 0, 0) },
  );
  const nowMs = Date.parse(createLocalTime(10, 15));
  expect(filterByPeriod(summaries, 'week', nowMs).map(({ id }) => id)).toEqual(['within']);
});

it("groups the sessions of a copied lesson under the original's title", () => {
  const summaries = createHistory(
    {},
    { lessonId: 'copy', lessonOriginId: 'lesson', lessonTitle: 'Renamed copy' },
  );
  expect(groupByLesson(summaries, indexById([createLesson()]))).toMatchObject([
    { key: 'lesson', name: 'Fruit or vehicle?', summaries },
  ]);
});

it('keeps two students of the same name apart', () => {
  const summaries = createHistory({}, { studentId: 'other-sam' });
  expect(groupByStudent(summaries, [createStudent()]).map(({ key }) => key)).toEqual([
    'other-sam',
    'sam',
  ]);
});
