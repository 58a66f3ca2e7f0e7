require('react-native-gesture-handler/jestSetup');
require('react-native-reanimated').setUpTests();
Object.assign(globalThis, globalThis.nodeGlobals);

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList measures its native views, which have no size under Jest.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureList = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
  };
});

// The first call of each emulated function starts a process.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 30_000 });

// react-native-modal uses InteractionManager, for which React Native logs a deprecation warning.
const logWarning = globalThis.console.warn;
globalThis.console.warn = (message, ...args) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    logWarning(message, ...args);
  }
};
