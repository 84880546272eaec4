import { indexById } from '@/lib/library/indexById';
import { createLesson, createStudent } from '@/test/records';
import { createHistory } from '@/test/resultRecords';

import { groupByLesson, groupByStudent } from './sessionGroups';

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
