import { Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';

import type { IncomingFiles } from '../fileTransfer';
import { isFileUrl } from '../isFileUrl';
import { createIncomingFileQueue } from '../shared/createIncomingFileQueue';
import { openInputFile } from './openInputFile';

/** iOS copies an opened file to Documents/Inbox, and may report its path with a /private prefix. */
function isInboxCopy(url: string): boolean {
  return url.includes(`${new URL(Paths.document.uri).pathname}Inbox/`);
}

export function createIncomingFiles(): IncomingFiles {
  const queue = createIncomingFileQueue();

  async function receiveUrl(url: string | null): Promise<void> {
    if (!url || !isFileUrl(url)) return;
    // Otherwise the URL is reported again when the JavaScript restarts within the same process.
    Linking.clearInitialURL();
    // The last segment of a content URI is an id, not a file name.
    const name = url.startsWith('file:') ? Paths.basename(url) : '';
    queue.emitFiles([await openInputFile({ uri: url, name, isTemporary: isInboxCopy(url) })]);
  }

  receiveUrl(Linking.getLinkingURL()).catch(queue.emitError);
  Linking.addEventListener('url', ({ url }) => receiveUrl(url).catch(queue.emitError));
  return queue;
}
