import { randomUUID, subtle } from 'node:crypto';

export const cryptoModule: object = {
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm: string, bytes: Uint8Array) => subtle.digest(algorithm, bytes),
  randomUUID,
};
