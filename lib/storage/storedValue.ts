import { MAX_VALUE_BYTES } from '@/constants/limits';

import { StorageError } from './StorageError';

/** Increment when a stored shape changes incompatibly, and migrate in `decodeValue`. */
export const STORAGE_VERSION = 1;

export type StoredValue<Data> =
  { status: 'valid'; data: Data } | { status: 'missing' } | { status: 'invalid'; text: string };

interface Envelope {
  version?: unknown;
  data?: unknown;
}

export function encodeValue(data: unknown): string {
  return JSON.stringify({ version: STORAGE_VERSION, data });
}

function parseEnvelope(text: string): Envelope | null {
  try {
    return JSON.parse(text) as Envelope | null;
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}

/**
 * Checks only the version and, with `hasShape`, the outer shape: records are validated before they
 * are stored. Throws for a newer version, so that no caller treats such a value as damaged.
 */
export function decodeValue<Data>(
  text: string | null,
  hasShape: (data: unknown) => boolean,
): StoredValue<Data> {
  if (text === null) return { status: 'missing' };
  const { version, data } = parseEnvelope(text) ?? {};
  if (typeof version === 'number' && version > STORAGE_VERSION) {
    const message = `Stored version ${version} exceeds STORAGE_VERSION (${STORAGE_VERSION})`;
    throw new StorageError('newerVersion', message);
  }
  return version === STORAGE_VERSION && hasShape(data)
    ? { status: 'valid', data: data as Data }
    : { status: 'invalid', text };
}

export function isObject(data: unknown): data is Record<string, unknown> {
  return typeof data === 'object' && data !== null && !Array.isArray(data);
}

export function isRecordArray(data: unknown): boolean {
  return Array.isArray(data) && data.every((item) => isObject(item) && typeof item.id === 'string');
}

export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Encodes `data` for the key-value store. Throws when the text exceeds MAX_VALUE_BYTES. */
export function encodeKeyValue(key: string, data: unknown): string {
  const text = encodeValue(data);
  const sizeBytes = countBytes(text);
  if (sizeBytes > MAX_VALUE_BYTES) {
    throw new StorageError(
      'valueTooLarge',
      `Cannot save key "${key}": ${sizeBytes} bytes exceeds MAX_VALUE_BYTES (${MAX_VALUE_BYTES})`,
    );
  }
  return text;
}
