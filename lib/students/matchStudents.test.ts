import { createSession, createStudent } from '@/test/records';

import { applyStudentMatches, matchStudents } from './matchStudents';

const sam = createStudent();
const CONTEXT = { createId: () => 'new-id', updatedAt: '2027-02-01T00:00:00.000Z' };

function matchSession(fields, students = [sam]) {
  return matchStudents([createSession(fields)], students)[0];
}

function importSession(fields, decision = {}, students = [sam]) {
  const matches = [{ ...matchSession(fields, students), ...decision }];
  return applyStudentMatches({ sessions: [createSession(fields)], students }, matches, CONTEXT);
}

describe('matchStudents', () => {
  it('matches by id before name', () => {
    const students = [sam, createStudent({ id: 'noor', name: 'Noor' })];
    expect(matchSession({ studentName: 'Noor' }, students)).toMatchObject({
      basis: 'id',
      studentId: 'sam',
    });
  });

  it('is certain when the id and the name agree', () => {
    expect(matchSession({}).basis).toBe('idAndName');
  });

  it.each([
    ['a name', [{ studentId: 'home-a' }, { studentId: 'home-b' }]],
    ['an id', [{ studentName: 'Noor' }, { studentName: 'Leo' }]],
  ])('does not merge two imported students who share %s', (_field, sessionFields) => {
    const matches = matchStudents(sessionFields.map(createSession), [sam]);
    expect(matches.map(({ studentId }) => studentId)).toEqual([undefined, undefined]);
  });

  it('proposes a student whose name differs only in case', () => {
    expect(matchSession({ studentId: 'remote', studentName: 'SAM' })).toMatchObject({
      basis: 'name',
      studentId: 'sam',
    });
  });

  it.each([
    ['Zoe', ['Zoë Miller', 'Zoey'], 'Zoë Miller'],
    ['Zoe', ['Zoë Miller', 'Zoe'], 'Zoe'],
    ['Zoe', ['Zoë Miller', 'Zoe Smith'], undefined],
    ['Ben Miller', ['Zoë Miller'], undefined],
  ])('for %s among %j proposes %s', (studentName, names, expectedId) => {
    const students = names.map((name) => createStudent({ id: name, name }));
    expect(matchSession({ studentId: 'remote', studentName }, students).studentId).toBe(expectedId);
  });

  it('proposes neither of two students with the same name', () => {
    const match = matchSession({ studentId: 'remote' }, [sam, createStudent({ id: 'other-sam' })]);
    expect(match).toMatchObject({ basis: 'name', studentId: undefined });
  });

  it('does not match two unnamed students', () => {
    expect(
      matchSession({ studentId: 'remote', studentName: '' }, [createStudent({ name: '' })]).basis,
    ).toBe('none');
  });

  it('groups sessions without a student id by name', () => {
    const sessions = ['Leo', 'leo', 'Noor'].map((studentName) =>
      createSession({ studentId: undefined, studentName }),
    );
    expect(matchStudents(sessions, []).map(({ sessionCount }) => sessionCount)).toEqual([2, 1]);
  });
});

describe('applyStudentMatches', () => {
  it("gives a matched session the local student's id and name", () => {
    const { sessions } = importSession({ studentId: 'remote', studentName: 'SAM' });
    expect(sessions).toMatchObject([{ studentId: 'sam', studentName: 'Sam' }]);
  });

  it('proposes a confirmed match again for the next file', () => {
    const { students } = importSession({ studentId: 'remote' });
    expect(matchSession({ studentId: 'remote' }, students)).toMatchObject({
      basis: 'aliasAndName',
      studentId: 'sam',
    });
  });

  it('asks again when a confirmed device sends another name', () => {
    const { students } = importSession({ studentId: 'remote' });
    expect(matchSession({ studentId: 'remote', studentName: 'Leo' }, students).basis).toBe('id');
  });

  it('adds a student when the author rejects the match', () => {
    const { students } = importSession({ studentId: 'remote' }, { studentId: undefined });
    expect(students).toMatchObject([sam, { id: 'remote', name: 'Sam' }]);
  });

  it('moves an alias when the author corrects an earlier match', () => {
    const stored = [
      createStudent({ aliasIds: ['remote'] }),
      createStudent({ id: 'sam-b', name: 'Sam B' }),
    ];
    const { students } = importSession({ studentId: 'remote' }, { studentId: 'sam-b' }, stored);
    expect(students.map(({ aliasIds }) => aliasIds)).toEqual([[], ['remote']]);
  });

  it('keeps a new student apart from a local one who has the same id', () => {
    const { students } = importSession({ studentName: 'Noor' }, { studentId: undefined });
    expect(matchSession({ studentName: 'Noor' }, students).studentId).toBe('new-id');
  });

  it('creates an id for a new student who has none', () => {
    const { sessions, students } = importSession({ studentId: undefined, studentName: 'Leo' });
    expect([sessions[0].studentId, students[1].id]).toEqual(['new-id', 'new-id']);
  });

  it('returns the same students when none changes', () => {
    const students = [sam];
    expect(importSession({}, {}, students).students).toBe(students);
  });
});
