import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import without from 'lodash/without';

import {
  deleteCards,
  deleteCategory,
  saveCard,
  saveCategory,
  saveLesson,
} from '@/lib/library/editLibrary';
import { summarizeSession } from '@/lib/results/summarizeSession';
import { createFakeJpeg } from '@/test/fakes/createFakeJpeg';
import { findBrokenReferences } from '@/test/findBrokenReferences';
import {
  createLessonsJson,
  createPackageFile,
  createResultsJson,
  importFile,
} from '@/test/packages';
import {
  createCard,
  createCategory,
  createLesson,
  createLibrary,
  createSession,
} from '@/test/records';
import { readStoredData, readStoredSessions } from '@/test/seedStorage';
import { restartStore, runBackgroundTasks, startStore } from '@/test/startStore';

import { deleteLesson, updateLibrary } from './libraryThunks';
import { saveImage } from './mediaThunks';
import {
  deleteSessions,
  finishSession,
  loadSessionSummaries,
  saveActiveSession,
} from './sessionThunks';
import { undoLastEdit } from './undoLastEdit';

jest.useFakeTimers();

const UNDO_OPTIONS = { undoMessage: 'Deleted' };

/** The model reduces each collection to a map from a record's id to one of its fields. */
function mapField(records, getField) {
  return Object.fromEntries(records.map((record) => [record.id, getField(record)]));
}

function createLibraryModel({ cards, categories, lessons }) {
  return {
    cards: mapField(cards, (card) => card.imageHash),
    categories: mapField(categories, (category) => [...category.cardIds].sort()),
    lessons: mapField(lessons, (lesson) => lesson.categoryIds),
  };
}

function recordUndo(model, { deletedSessions = {}, addedSessionIds = [], isImport = false } = {}) {
  model.undo = { library: cloneDeep(model.library), deletedSessions, addedSessionIds, isImport };
}

function pickId(collection, index) {
  const ids = Object.keys(collection);
  return ids[index % ids.length];
}

function createNewSession(app, index, status) {
  const startedAt = `2027-0${(index % 3) + 1}-10T09:00:00.000Z`;
  return createSession({ id: app.services.crypto.createId(), startedAt, status });
}

async function importLessons(model, app, mergeChoice) {
  const json = createLessonsJson(createLibrary({ title: app.services.crypto.createId() }));
  const { plan } = await importFile(app.store, createPackageFile(json), mergeChoice);
  // The ids of copies are random, so the model takes them from the import's report.
  const records = mergeChoice === 'copy' ? mapValues(plan, (changes) => changes.added) : json;
  const imported = createLibraryModel(records);
  recordUndo(model, { isImport: true });
  model.library = mapValues(model.library, (stored, key) => ({ ...stored, ...imported[key] }));
}

/** Each command changes the app and the model alike. `index` selects the record to act on. */
const COMMANDS = {
  async saveCard(model, { store, services }, index) {
    const imageHash = await store.dispatch(saveImage(createFakeJpeg(services.crypto.createId())));
    const card = createCard({ id: `card-${index}`, imageHash });
    const categoryId = pickId(model.library.categories, index);
    await store.dispatch(updateLibrary((library) => saveCard(library, card, [categoryId])));
    model.undo = undefined;
    model.library.cards[card.id] = imageHash;
    model.library.categories = mapValues(model.library.categories, (cardIds, id) =>
      [...without(cardIds, card.id), ...(id === categoryId ? [card.id] : [])].sort(),
    );
  },
  async deleteCard(model, { store }, index) {
    const id = pickId(model.library.cards, index);
    if (!id) return;
    const updatedAt = new Date().toISOString();
    await store.dispatch(
      updateLibrary((library) => deleteCards(library, [id], updatedAt), UNDO_OPTIONS),
    );
    recordUndo(model);
    delete model.library.cards[id];
    model.library.categories = mapValues(model.library.categories, (ids) => without(ids, id));
  },
  async saveCategory(model, { store }, index) {
    const cardIds = Object.keys(model.library.cards).slice(index).sort();
    const category = createCategory({ id: `category-${index}`, cardIds });
    await store.dispatch(updateLibrary((library) => saveCategory(library, category)));
    model.undo = undefined;
    model.library.categories[category.id] = cardIds;
  },
  async deleteCategory(model, { store }, index) {
    const id = pickId(model.library.categories, index);
    if (!id || Object.values(model.library.lessons).flat().includes(id)) return;
    await store.dispatch(updateLibrary((library) => deleteCategory(library, id), UNDO_OPTIONS));
    recordUndo(model);
    delete model.library.categories[id];
  },
  async saveLesson(model, { store }, index) {
    const categoryIds = Object.keys(model.library.categories).slice(-2);
    if (categoryIds.length < 2) return;
    const lesson = createLesson({ id: `lesson-${index}`, categoryIds });
    await store.dispatch(updateLibrary((library) => saveLesson(library, lesson)));
    model.undo = undefined;
    model.library.lessons[lesson.id] = categoryIds;
  },
  async deleteLesson(model, { store }, index) {
    const id = pickId(model.library.lessons, index);
    if (!id) return;
    await store.dispatch(deleteLesson(id, UNDO_OPTIONS));
    recordUndo(model);
    delete model.library.lessons[id];
  },
  async playLesson(model, app, index) {
    const session = createNewSession(app, index, 'in_progress');
    await app.store.dispatch(saveActiveSession(session));
    await app.store.dispatch(finishSession({ ...session, status: 'completed' }));
    model.sessions[session.id] = 'completed';
  },
  async closeAppInLesson(model, app, index) {
    const session = createNewSession(app, index, 'in_progress');
    await app.store.dispatch(saveActiveSession(session));
    app.store = await restartStore(app.services);
    if (!model.undo?.isImport) model.undo = undefined;
    model.sessions[session.id] = 'abandoned';
  },
  async deleteSession(model, { store }, index) {
    const id = pickId(model.sessions, index);
    if (!id) return;
    await store.dispatch(deleteSessions([id], UNDO_OPTIONS));
    recordUndo(model, { deletedSessions: { [id]: model.sessions[id] } });
    delete model.sessions[id];
  },
  importReplacements: (model, app) => importLessons(model, app, 'replace'),
  importCopies: (model, app) => importLessons(model, app, 'copy'),
  async importResults(model, app, index) {
    const session = createNewSession(app, index, 'completed');
    await importFile(app.store, createPackageFile(createResultsJson([session])));
    recordUndo(model, { addedSessionIds: [session.id], isImport: true });
    model.sessions[session.id] = 'completed';
  },
  async undoEdit(model, { store }) {
    await store.dispatch(undoLastEdit());
    if (!model.undo) return;
    const { library, deletedSessions, addedSessionIds } = model.undo;
    model.library = library;
    model.sessions = { ...omit(model.sessions, addedSessionIds), ...deletedSessions };
    model.undo = undefined;
  },
  runBackgroundTasks,
  async restartApp(model, app) {
    const expectedData = app.store.getState().data;
    app.store = await restartStore(app.services);
    if (!model.undo?.isImport) model.undo = undefined;
    expect(app.store.getState().data).toEqual(expectedData);
  },
  async wipeStore(model, app) {
    await runBackgroundTasks();
    app.services.keyValueStore.values.clear();
    await COMMANDS.restartApp(model, app);
    model.undo = undefined;
  },
};

async function assertMatchesModel(model, { services, store }) {
  const { data } = store.getState();
  const sessions = await readStoredSessions(services);
  expect(createLibraryModel(data)).toEqual(model.library);
  expect(mapField(sessions, (session) => session.status)).toEqual(model.sessions);
  expect(findBrokenReferences(data, services)).toEqual([]);
  expect(await readStoredData(services)).toEqual(data);
  expect(await store.dispatch(loadSessionSummaries())).toEqual(sessions.map(summarizeSession));
}

it('matches the model through random edits, plays, imports, restarts and wipes', async () => {
  const stepArbitrary = fc.tuple(fc.constantFrom(...Object.keys(COMMANDS)), fc.nat(5));
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 50, size: 'max' });

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const model = { library: { cards: {}, categories: {}, lessons: {} }, sessions: {} };
    const app = await startStore();
    for (const [commandName, index] of steps) {
      await COMMANDS[commandName](model, app, index);
      await assertMatchesModel(model, app);
    }
  });

  await fc.assert(property, { seed: 1, numRuns: 40 });
});
