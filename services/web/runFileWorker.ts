const WORKER_URL = '/file-worker.js';

interface Operations {
  parseJson: { input: { blob: Blob; base64Fields: readonly string[] }; result: unknown };
  encodeBase64: { input: Blob; result: string };
  encodeText: { input: string; result: Blob };
}

let sharedWorker: Worker | undefined;

/** Runs one operation of public/file-worker.js. A worker that fails to load is replaced. */
export function runFileWorker<Name extends keyof Operations>(
  operationName: Name,
  input: Operations[Name]['input'],
): Promise<Operations[Name]['result']> {
  const worker = (sharedWorker ??= new Worker(WORKER_URL));
  const { port1: responsePort, port2: workerPort } = new MessageChannel();
  const controller = new AbortController();

  return new Promise<Operations[Name]['result']>((resolve, reject) => {
    function discardWorker(): void {
      sharedWorker = undefined;
      reject(new Error(`Worker ${WORKER_URL} failed during ${operationName}`));
    }
    worker.addEventListener('error', discardWorker, { signal: controller.signal });
    responsePort.onmessage = ({ data }) =>
      'error' in data ? reject(data.error) : resolve(data.result);
    responsePort.onmessageerror = () =>
      reject(new RangeError(`The result of ${operationName} is too deeply nested to copy`));
    worker.postMessage({ operationName, input }, [workerPort]);
  }).finally(() => {
    controller.abort();
    responsePort.close();
  });
}
