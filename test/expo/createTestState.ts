/** Returns a mutable object that is reset to `createInitialState()` before each test. */
export function createTestState<T extends object>(createInitialState: () => T): T {
  const state = createInitialState();
  beforeEach(() => {
    Object.assign(state, createInitialState());
  });
  return state;
}
