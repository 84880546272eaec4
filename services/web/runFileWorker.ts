import uniqueId from 'lodash/uniqueId';

const WORKER_URL = '/file-worker.js';

/** Text is stored as a string, because each stored Blob costs the browser a file of its own. */
export type StoredFile = string | Blob;

export interface BinaryFile {
  path: string;
  bytes: Uint8Array;
  type: string | undefined;
}

interface StoreLocation {
  databaseName: string;
  storeName: string;
}

interface Operations {
  parseJson: { input: { blob: Blob; base64Fields: readonly string[] }; result: unknown };
  encodeBase64: { input: Blob; result: Blob };
  readFiles: {
    input: { storeLocation: StoreLocation; paths: string[] };
    result: (StoredFile | undefined)[];
  };
  writeFiles: { input: { storeLocation: StoreLocation; files: BinaryFile[] }; result: void };
}

type Outcome = { result: unknown } | { error: unknown };

const outcomeHandlersByRequestId = new Map<string, (outcome: Outcome) => void>();
let sharedWorker: Worker | undefined;

function rejectPendingRequests(error: Error): void {
  outcomeHandlersByRequestId.forEach((handleOutcome) => handleOutcome({ error }));
}

function startWorker(): Worker {
  const worker = new Worker(WORKER_URL);
  worker.onmessage = ({ data }) => outcomeHandlersByRequestId.get(data.requestId)?.(data);
  worker.onmessageerror = () =>
    rejectPendingRequests(new RangeError(`A result of ${WORKER_URL} is too deeply nested to copy`));
  worker.onerror = () => {
    worker.terminate();
    sharedWorker = undefined;
    rejectPendingRequests(new Error(`Worker ${WORKER_URL} failed`));
  };
  return worker;
}

export function ensureFileWorker(): Worker {
  return (sharedWorker ??= startWorker());
}

/** Runs one operation of public/file-worker.js. A worker that fails to load is replaced. */
export async function runFileWorker<Name extends keyof Operations>(
  operationName: Name,
  input: Operations[Name]['input'],
  transferredBuffers: Transferable[] = [],
): Promise<Operations[Name]['result']> {
  const worker = ensureFileWorker();
  const requestId = uniqueId();
  const outcome = await new Promise<Outcome>((resolve) => {
    worker.postMessage({ requestId, operationName, input }, transferredBuffers);
    outcomeHandlersByRequestId.set(requestId, resolve);
  });
  outcomeHandlersByRequestId.delete(requestId);
  if ('error' in outcome) throw outcome.error;
  return outcome.result as Operations[Name]['result'];
}
