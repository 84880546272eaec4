import type { KeyValueStore } from '@/services/storage';

import { createFakeDisk } from './createFakeDisk';

/** The size of Android's SQLite cursor window. A larger value is written but cannot be read. */
const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;

export interface FakeKeyValueStore extends KeyValueStore {
  /** The stored values. Direct access bypasses the disk's faults and counters. */
  values: Map<string, string>;
}

export function createFakeKeyValueStore(disk = createFakeDisk()): FakeKeyValueStore {
  const values = new Map<string, string>();
  const encoder = new TextEncoder();

  return {
    values,
    async getItem(key) {
      const value = values.get(key);
      const sizeBytes = encoder.encode(value ?? '').length;
      disk.recordRead(key, sizeBytes);
      if (sizeBytes > MAX_READABLE_VALUE_BYTES) {
        throw new Error(`Row too big to fit into CursorWindow: key "${key}", ${sizeBytes} bytes`);
      }
      return value ?? null;
    },
    async setItem(key, value) {
      disk.recordWrite(key, encoder.encode(value).length);
      values.set(key, value);
    },
    async removeItem(key) {
      disk.recordWrite(key, 0);
      values.delete(key);
    },
    async listKeys() {
      disk.recordRead('*', 0);
      return [...values.keys()];
    },
  };
}
