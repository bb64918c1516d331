/* global afterEach, jest */
// The Jest set-up that each native library documents.
require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own jestSetup replaces FlashList with an export that version 2.0.2 lacks, so only its
// layout measurements are applied here.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2400 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));

// The automatic cleanup yields to the event loop before it unmounts, which lets the app's pending timers
// update it outside `act`. This hook is registered first, and unmounts without yielding.
afterEach(require('@testing-library/react-native/pure').cleanup);

// The first render of a screen also loads its modules, which can exceed the default of one second.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 });
