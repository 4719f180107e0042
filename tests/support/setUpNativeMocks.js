/* global afterEach, jest */
require('react-native-gesture-handler/jestSetup');
const { cleanupAsync, configure } = require('@testing-library/react-native/pure');

// The library's own cleanup first yields to the event loop, where an effect that the test's last
// render left pending would run outside act(). This one is registered before it.
afterEach(() => cleanupAsync());

Object.assign(globalThis, globalThis.nodeFetchGlobals);
configure({ asyncUtilTimeout: 30_000 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout, so FlashList is given a phone-sized viewport and 60-point rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// FlashList sets its state a frame after its first layout, which could fall outside act().
jest.mock('@shopify/flash-list/dist/recyclerview/hooks/useUnmountAwareCallbacks', () => {
  const frames = { requestAnimationFrame: (callback) => callback(0) };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/hooks/useUnmountAwareCallbacks'),
    useUnmountAwareAnimationFrame: () => frames,
  };
});

// The preset ends a native animation on a timer, after which the tab view sets its state on another.
// Nothing in the app waits for that end, so it is never reported.
require('react-native').NativeModules.NativeAnimatedModule.startAnimatingNode = () => {};
