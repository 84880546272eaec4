import { createTestState } from './createTestState';

export const sharedObjects = createTestState(() => ({ live: new Set<FakeSharedObject>() }));

/** A native object, which holds memory until it is released and cannot be used afterwards. */
export class FakeSharedObject {
  constructor() {
    sharedObjects.live.add(this);
  }

  release(): void {
    sharedObjects.live.delete(this);
  }

  assertLive(): void {
    if (!sharedObjects.live.has(this)) throw new Error(`${this.constructor.name} was released`);
  }
}
