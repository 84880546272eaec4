// Converts large files between text, base64 and bytes off the main thread.
// services/web/runFileWorker.ts declares each operation's input and result.
/* global FileReaderSync */

/** Returns `value` unchanged unless it is base64 and this browser has a native decoder. */
function decodeBase64(value) {
  try {
    return Uint8Array.fromBase64(value);
  } catch {
    return value;
  }
}

const OPERATIONS = {
  async parseJson({ blob, base64Fields }, transferredBuffers) {
    const root = JSON.parse(await blob.text());
    for (const members of base64Fields.map((field) => root[field])) {
      if (typeof members !== 'object') continue;
      for (const key in members) {
        members[key] = decodeBase64(members[key]);
        if (members[key] instanceof Uint8Array) transferredBuffers.push(members[key].buffer);
      }
    }
    return root;
  },
  encodeBase64(blob) {
    const dataUrl = new FileReaderSync().readAsDataURL(blob);
    return dataUrl.slice(dataUrl.indexOf(',') + 1);
  },
  encodeText: (text) => new Blob([text]),
};

self.onmessage = async ({ data: { operationName, input }, ports: [port] }) => {
  try {
    const transferredBuffers = [];
    const result = await OPERATIONS[operationName](input, transferredBuffers);
    port.postMessage({ result }, transferredBuffers);
  } catch (error) {
    port.postMessage({ error });
  }
};
