import { EMPTY_APP_DATA } from '@/lib/storage/appData';
import {
  createAttempt,
  createCard,
  createLibrary,
  createSession,
  createStudent,
} from '@/test/records';

import { repairContent } from './repairContent';

function repairOnEmptyDevice(content) {
  return repairContent(content, EMPTY_APP_DATA);
}

function repairLibrary(fields) {
  return repairOnEmptyDevice({ packageType: 'lessons', ...createLibrary(), ...fields });
}

function repairOneSession(fields) {
  const { content, repairs } = repairOnEmptyDevice({
    packageType: 'results',
    studentName: 'Noor',
    sessions: [createSession(fields)],
  });
  return { session: content.sessions[0], repairs };
}

describe('library', () => {
  it('keeps the first of two records with one id', () => {
    const { cards } = createLibrary();

    const { content, repairs } = repairLibrary({
      cards: [...cards, createCard({ label: 'Second' })],
    });

    expect(content.cards).toEqual(cards);
    expect(repairs.duplicateCount).toBe(1);
  });

  it('removes every reference to a missing card and counts the card once', () => {
    const library = createLibrary({ excludedCardIds: ['apple'] });

    const { content, repairs } = repairLibrary({ ...library, cards: library.cards.slice(1) });

    expect(content.categories[0].cardIds).toEqual(['banana', 'grapes']);
    expect(content.lessons[0].excludedCardIds).toEqual([]);
    expect(repairs.missingCardIds.size).toBe(1);
  });

  it('keeps a lesson that still has two categories', () => {
    const { content, repairs } = repairLibrary(
      createLibrary({ categoryIds: ['fruit', 'toys', 'vehicles'] }),
    );

    expect(content.lessons[0].categoryIds).toEqual(['fruit', 'vehicles']);
    expect(repairs.missingCategoryIds.size).toBe(1);
  });

  it('omits a lesson that is left with one category', () => {
    const { content, repairs } = repairLibrary(createLibrary({ categoryIds: ['fruit', 'toys'] }));

    expect(content.lessons).toEqual([]);
    expect(repairs.omittedLessonTitles).toEqual(['Fruit or vehicle?']);
  });
});

describe('sessions', () => {
  it('recounts a score that contradicts the attempts', () => {
    const { session, repairs } = repairOneSession({ correct: 9, total: 0 });

    expect(session).toMatchObject({ correct: 1, total: 1 });
    expect(repairs.rescoredSessionCount).toBe(1);
  });

  it('keeps the score of a completed session that lacks some attempts', () => {
    expect(repairOneSession({ correct: 5, total: 6 }).session).toMatchObject({
      correct: 5,
      total: 6,
    });
  });

  it('does not count a repeated attempt twice', () => {
    const { session } = repairOneSession({ attempts: [createAttempt(), createAttempt()] });

    expect(session).toMatchObject({ correct: 1, total: 1, attempts: [createAttempt()] });
  });

  it('assigns each attempt to the session that holds it', () => {
    const { session } = repairOneSession({ attempts: [createAttempt({ sessionId: 'other' })] });

    expect(session.attempts[0].sessionId).toBe(session.id);
  });

  it('marks a running session as abandoned', () => {
    expect(repairOneSession({ status: 'in_progress' }).session.status).toBe('abandoned');
  });

  it("prefers a session's own student name to the file's", () => {
    expect(repairOneSession({ studentName: 'Sam' }).session.studentName).toBe('Sam');
  });

  it("gives the file's student name to a session without one", () => {
    expect(repairOneSession({ studentName: '' }).session.studentName).toBe('Noor');
  });
});

it('removes the references of a backup to missing lessons and students', () => {
  const { content } = repairOnEmptyDevice({
    packageType: 'backup',
    ...createLibrary(),
    students: [createStudent({ assignedLessonIds: ['lesson', 'missing'] })],
    settings: { activeStudentId: 'missing', soundOn: false },
    sessions: [],
  });

  expect(content.students[0].assignedLessonIds).toEqual(['lesson']);
  expect(content.settings).toEqual({ soundOn: false });
});
