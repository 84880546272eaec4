export function createBlob(bytes: Uint8Array, type = ''): Blob {
  // The cast excludes SharedArrayBuffer, which the app never uses.
  return new Blob([bytes as Uint8Array<ArrayBuffer>], { type });
}

export async function readBlobBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}
