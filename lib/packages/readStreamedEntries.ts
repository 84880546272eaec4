import { JSONParser, TokenType } from '@streamparser/json';

import type { EntryReader, PackageEntry } from './packageEntry';
import { PackageError, wrapParseErrors } from './PackageError';
import { assertEntryLength, assertJsonDepth, assertRecordCount } from './packageLimits';

const CHUNK_SIZE_BYTES = 256 * 1024;
const DEPTH_CHANGES: Partial<Record<TokenType, number>> = {
  [TokenType.LEFT_BRACE]: 1,
  [TokenType.LEFT_BRACKET]: 1,
  [TokenType.RIGHT_BRACE]: -1,
  [TokenType.RIGHT_BRACKET]: -1,
};

function createEntryParser(emitEntry: (entry: PackageEntry) => void): JSONParser {
  const parser = new JSONParser({ paths: ['$.*', '$.*.*'] });
  let depth = 0;
  let memberCount = 0;

  parser.onToken = ({ token }) => {
    const depthChange = DEPTH_CHANGES[token];
    if (!depthChange) return;
    depth += depthChange;
    assertJsonDepth(depth);
  };

  parser.onValue = ({ key, value, parent, stack: [, enclosingField] }) => {
    if (!enclosingField) {
      memberCount = 0;
      emitEntry({ type: 'field', field: String(key), value });
      return;
    }
    const field = String(enclosingField.key);
    memberCount += 1;
    assertRecordCount(memberCount, field);
    emitEntry({ type: 'member', field, key: String(key), value });
    // The parser would keep each member in memory until its top-level field ends.
    if (Array.isArray(parent)) parent.pop();
    else delete parent?.[String(key)];
  };

  return parser;
}

/** Reads the file in chunks, so that memory does not grow with its size. */
export const readStreamedEntries: EntryReader = async (file, onEntry) => {
  const pendingEntries: PackageEntry[] = [];
  const parser = createEntryParser((entry) => pendingEntries.push(entry));
  let unfinishedEntryBytes = 0;

  for (let offset = 0; offset < file.sizeBytes; offset += CHUNK_SIZE_BYTES) {
    const chunk = await file.readBytes(offset, CHUNK_SIZE_BYTES);
    wrapParseErrors('JSON', () => parser.write(chunk));
    unfinishedEntryBytes = pendingEntries.length > 0 ? 0 : unfinishedEntryBytes + chunk.length;
    assertEntryLength(unfinishedEntryBytes);
    for (const entry of pendingEntries.splice(0)) {
      await onEntry(entry, (offset + chunk.length) / file.sizeBytes);
    }
  }
  if (!parser.isEnded) {
    throw new PackageError('invalid', `JSON is incomplete after ${file.sizeBytes} bytes`);
  }
};
