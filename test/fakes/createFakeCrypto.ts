import { createHash } from 'node:crypto';

import type { CryptoService } from '@/services/crypto';

import { createSeededRandom } from './createSeededRandom';

/** Shared by all instances, so that two fake devices never create the same id. */
let createdIdCount = 0;

export function createFakeCrypto(seed = 1): CryptoService {
  return {
    createId: () => `00000000-0000-4000-8000-${String(++createdIdCount).padStart(12, '0')}`,
    getRandomNumber: createSeededRandom(seed),
    hashBytes: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
  };
}
