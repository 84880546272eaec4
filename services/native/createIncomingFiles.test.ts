import '@/test/expo/mockExpoModules';

import { redirectSystemPath } from '@/app/+native-intent';
import { addFile, disk, readFileText } from '@/test/expo/disk';
import { system } from '@/test/expo/system';
import { flushPromises } from '@/test/flushPromises';

import { createIncomingFiles } from './createIncomingFiles';

const INBOX_URL = 'file:///private/app/Documents/Inbox/Farm%20animals.cubbysort';

async function startListening() {
  const received = { files: [], errors: [] };
  const incomingFiles = createIncomingFiles();
  await flushPromises();
  incomingFiles.addFilesListener(
    (files) => received.files.push(...files),
    (error) => received.errors.push(error),
  );
  return received;
}

async function openUrl(url) {
  system.urlListeners.forEach((listener) => listener({ url }));
  await flushPromises();
}

it('delivers the file that launched the app to a later listener', async () => {
  system.launchUrl = addFile(INBOX_URL, '{}');

  const { files } = await startListening();

  expect(files).toMatchObject([{ name: 'Farm animals.cubbysort', sizeBytes: 2 }]);
});

it('does not deliver the launch file again when the JavaScript restarts', async () => {
  system.launchUrl = addFile(INBOX_URL, '{}');
  await startListening();

  expect(await startListening()).toEqual({ files: [], errors: [] });
});

it('delivers an attachment that is opened while the app runs', async () => {
  const url = 'content://mail/attachments/7';
  disk.providerFiles.set(url, { bytes: Buffer.from('{}'), kind: 'attachment', reportedSize: 2 });
  const { files } = await startListening();

  await openUrl(url);

  expect(await files[0].readText()).toBe('{}');
});

it('ignores a link to a route', async () => {
  const received = await startListening();

  await openUrl('cubbysort://cards');

  expect(received).toEqual({ files: [], errors: [] });
});

it('reports a file that cannot be opened', async () => {
  const received = await startListening();

  await openUrl(INBOX_URL);

  expect(received).toEqual({ files: [], errors: [expect.any(Error)] });
});

it('leaves nothing in the Inbox when the file is never released', async () => {
  system.launchUrl = addFile(INBOX_URL, '{}');

  await startListening();

  expect(readFileText(INBOX_URL)).toBeUndefined();
});

it('deletes the Inbox copy on release', async () => {
  system.launchUrl = addFile(INBOX_URL, '{}');
  const { files } = await startListening();

  await files[0].releaseFile();

  expect([...disk.files.keys()]).toEqual([]);
});

it('keeps a file outside the app on release', async () => {
  const url = addFile('file:///sdcard/Inbox/a.cubbysort', '{}');
  system.launchUrl = url;
  const { files } = await startListening();

  await files[0].releaseFile();

  expect(readFileText(url)).toBe('{}');
});

describe('redirectSystemPath', () => {
  it('opens Home when a file launches the app', () => {
    expect(redirectSystemPath({ path: INBOX_URL, initial: true })).toBe('/');
  });

  it('stays on the current screen when a file arrives later', () => {
    expect(redirectSystemPath({ path: 'content://mail/7', initial: false })).toBeNull();
  });

  it('leaves a link to a route unchanged', () => {
    expect(redirectSystemPath({ path: 'cubbysort://cards', initial: true })).toBe(
      'cubbysort://cards',
    );
  });
});
