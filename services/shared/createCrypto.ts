import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import type { CryptoService } from '../crypto';

export function createCrypto(): CryptoService {
  return {
    createId: randomUUID,
    getRandomNumber: () => Math.random(),
    async hashBytes(bytes) {
      const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
      return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join(
        '',
      );
    },
  };
}
