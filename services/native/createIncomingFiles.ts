import { File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';

import type { IncomingFiles, InputFile } from '../fileTransfer';
import { isFileUrl } from '../isFileUrl';
import { createIncomingFileQueue } from '../shared/createIncomingFileQueue';
import { openInputFile } from './openInputFile';
import { allocateTemporaryFile } from './temporaryFiles';

/** iOS copies an opened file to Documents/Inbox, and may report its path with a /private prefix. */
function isInboxCopy(url: string): boolean {
  return url.includes(`${new URL(Paths.document.uri).pathname}Inbox/`);
}

/** Nothing empties the Inbox, so a copy would stay there if the app ended during its import. */
async function moveToCache(url: string): Promise<string> {
  const target = allocateTemporaryFile('input');
  await new File(url).move(target);
  return target.uri;
}

async function openFileUrl(url: string): Promise<InputFile> {
  // The last segment of a content URI is an id, not a file name.
  const name = url.startsWith('file:') ? Paths.basename(url) : '';
  const isTemporary = isInboxCopy(url);
  return openInputFile({ uri: isTemporary ? await moveToCache(url) : url, name, isTemporary });
}

export function createIncomingFiles(): IncomingFiles {
  const queue = createIncomingFileQueue();

  async function receiveUrl(url: string | null): Promise<void> {
    if (!url || !isFileUrl(url)) return;
    // Otherwise the URL is reported again when the JavaScript restarts within the same process.
    Linking.clearInitialURL();
    queue.emitFiles([await openFileUrl(url)]);
  }

  receiveUrl(Linking.getLinkingURL()).catch(queue.emitError);
  Linking.addEventListener('url', ({ url }) => receiveUrl(url).catch(queue.emitError));
  return queue;
}
