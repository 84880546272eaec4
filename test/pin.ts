import { createPinLock } from '@/lib/pin/pinLock';
import type { PinLock } from '@/lib/settings/settings';

import { createFakeCrypto } from './fakes/createFakeCrypto';
import { pressButton } from './userActions';

export const TEST_PIN = '2468';

export async function createTestPinLock(fields: Partial<PinLock> = {}): Promise<PinLock> {
  return { ...(await createPinLock(TEST_PIN, 'salt', createFakeCrypto().hashBytes)), ...fields };
}

export async function enterPin(pin: string): Promise<void> {
  for (const digit of pin) await pressButton(digit);
}
