// Converts, reads and writes large amounts of data off the main thread.
// services/web/runFileWorker.ts declares each operation's input and result.
/* global idbKeyval, importScripts */

importScripts('/vendor/idb-keyval.js');

let store;

/** Every request names the same store, so its connection is opened once. */
function openStore({ databaseName, storeName }) {
  return (store ??= idbKeyval.createStore(databaseName, storeName));
}

/** Returns `value` unchanged unless it is base64 and this browser has a native decoder. */
async function decodeFile(value, transferredBuffers) {
  let bytes;
  try {
    bytes = Uint8Array.fromBase64(value);
  } catch {
    return value;
  }
  const hash = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)).toHex();
  transferredBuffers.push(bytes.buffer);
  return { bytes, hash };
}

/** For a large file, Chromium decodes a stream faster than it runs `blob.text()`. */
async function readText(blob) {
  let text = '';
  const textWriter = new WritableStream({
    write(chunk) {
      text += chunk;
    },
  });
  await blob.stream().pipeThrough(new TextDecoderStream()).pipeTo(textWriter);
  return text;
}

function readDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

const OPERATIONS = {
  async parseJson({ blob, base64Fields }, transferredBuffers) {
    const root = JSON.parse(await readText(blob));
    for (const members of base64Fields.map((field) => root[field])) {
      if (typeof members !== 'object') continue;
      for (const key in members) members[key] = await decodeFile(members[key], transferredBuffers);
    }
    return root;
  },
  async encodeBase64(blob) {
    const dataUrl = await readDataUrl(blob);
    return new Blob([dataUrl.slice(dataUrl.indexOf(',') + 1)]);
  },
  readFiles: ({ storeLocation, paths }) => idbKeyval.getMany(paths, openStore(storeLocation)),
  writeFiles: ({ storeLocation, files }) =>
    idbKeyval.setMany(
      files.map(({ path, bytes, type }) => [path, new Blob([bytes], { type })]),
      openStore(storeLocation),
    ),
};

self.onmessage = async ({ data: { requestId, operationName, input } }) => {
  try {
    const transferredBuffers = [];
    const result = await OPERATIONS[operationName](input, transferredBuffers);
    self.postMessage({ requestId, result }, transferredBuffers);
  } catch (error) {
    self.postMessage({ requestId, error });
  }
};
