import { createFakeInputFile } from '@/test/fakes/createFakeInputFile';

import { createIncomingFileQueue } from './createIncomingFileQueue';

const FILES = [createFakeInputFile('Fruit.cubbysort', '{}')];

function addListener(queue) {
  const onFiles = jest.fn();
  return { onFiles, unsubscribe: queue.addFilesListener(onFiles, jest.fn()) };
}

it('delivers waiting files to the first listener only', () => {
  const queue = createIncomingFileQueue();
  queue.emitFiles(FILES);

  const [first, second] = [addListener(queue), addListener(queue)];

  expect(first.onFiles).toHaveBeenCalledWith(FILES);
  expect(second.onFiles).not.toHaveBeenCalled();
});

it('delivers new files to the newest listener only', () => {
  const queue = createIncomingFileQueue();
  const [first, second] = [addListener(queue), addListener(queue)];

  queue.emitFiles(FILES);

  expect(first.onFiles).not.toHaveBeenCalled();
  expect(second.onFiles).toHaveBeenCalledWith(FILES);
});

it('returns to the previous listener when the newest unsubscribes', () => {
  const queue = createIncomingFileQueue();
  const [first, second] = [addListener(queue), addListener(queue)];

  second.unsubscribe();
  queue.emitFiles(FILES);

  expect(first.onFiles).toHaveBeenCalledWith(FILES);
});
