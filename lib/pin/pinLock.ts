import clamp from 'lodash/clamp';

import { DAY_MS } from '@/constants/time';
import type { PinLock } from '@/lib/settings/settings';

export const PIN_LENGTH = 4;
const MAX_FAILURE_COUNT = 5;
const LOCKOUT_MS = 30_000;
const RESET_WAIT_MS = DAY_MS;
const RESET_WINDOW_MS = RESET_WAIT_MS;

type HashBytes = (bytes: Uint8Array) => Promise<string>;

export type PinResetState =
  | { status: 'none' }
  | { status: 'waiting'; availableAtMs: number }
  | { status: 'available'; expiresAtMs: number };

function hashPin(pin: string, salt: string, hashBytes: HashBytes): Promise<string> {
  return hashBytes(new TextEncoder().encode(`${salt}:${pin}`));
}

export async function createPinLock(
  pin: string,
  salt: string,
  hashBytes: HashBytes,
): Promise<PinLock> {
  return { hash: await hashPin(pin, salt, hashBytes), salt, failureCount: 0 };
}

export async function isPinCorrect(
  pin: string,
  lock: PinLock,
  hashBytes: HashBytes,
): Promise<boolean> {
  return (await hashPin(pin, lock.salt, hashBytes)) === lock.hash;
}

/** Clears the failure count and cancels a pending reset. */
export function recordSuccess({ hash, salt }: PinLock): PinLock {
  return { hash, salt, failureCount: 0 };
}

/** Every MAX_FAILURE_COUNT consecutive failures start a lockout. */
export function recordFailure(lock: PinLock, nowMs: number): PinLock {
  const failureCount = (lock.failureCount + 1) % MAX_FAILURE_COUNT;
  const lockedUntil = failureCount === 0 ? new Date(nowMs + LOCKOUT_MS).toISOString() : undefined;
  return { ...lock, failureCount, lockedUntil };
}

export function getRemainingLockoutMs({ lockedUntil }: PinLock, nowMs: number): number {
  return lockedUntil ? clamp(Date.parse(lockedUntil) - nowMs, 0, LOCKOUT_MS) : 0;
}

export function getResetState({ resetRequestedAt }: PinLock, nowMs: number): PinResetState {
  if (!resetRequestedAt) return { status: 'none' };
  const availableAtMs = Date.parse(resetRequestedAt) + RESET_WAIT_MS;
  const expiresAtMs = availableAtMs + RESET_WINDOW_MS;
  if (nowMs < availableAtMs) return { status: 'waiting', availableAtMs };
  return nowMs < expiresAtMs ? { status: 'available', expiresAtMs } : { status: 'none' };
}

function limitTimestamp(timestamp: string | undefined, latestMs: number): string | undefined {
  return timestamp && Date.parse(timestamp) > latestMs
    ? new Date(latestMs).toISOString()
    : timestamp;
}

/**
 * Restarts a wait that began after `nowMs`, which means that the clock moved backward. Otherwise a
 * clock set back by a year would lock the author out for a year. Returns `lock` if nothing changes.
 */
export function alignWithClock(lock: PinLock, nowMs: number): PinLock {
  const lockedUntil = limitTimestamp(lock.lockedUntil, nowMs + LOCKOUT_MS);
  const resetRequestedAt = limitTimestamp(lock.resetRequestedAt, nowMs);
  const isAligned = lockedUntil === lock.lockedUntil && resetRequestedAt === lock.resetRequestedAt;
  return isAligned ? lock : { ...lock, lockedUntil, resetRequestedAt };
}
