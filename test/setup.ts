// React records a stack for every element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;

// React keeps this clock under fake timers. When it is constant, rendering does not depend on CPU
// load, and React records stacks for the first 10,000 elements instead of 10,000 each second.
performance.now = (): number => 0;

// Each export of react-native is a getter that calls `require`, which is slow under Jest.
jest.mock('react-native', () => {
  const once = jest.requireActual('lodash/once');
  const reactNative = jest.requireActual('react-native');
  for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
    if (get) Object.defineProperty(reactNative, name, { get: once(get) });
  }
  return reactNative;
});

// There is no layout engine under Jest, so FlashList gets the measurements of a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 130, height: 100 }),
}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// expo-router's testing library installs this incomplete mock. The real module supports Jest.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
