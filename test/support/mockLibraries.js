import { Platform, ReactNativeVersion } from 'react-native';

// The preset reports version 1000, for which React Navigation loads a deprecated module.
const { major, minor, patch } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own jestSetup leaves FlashList undefined, so only its measurements are replaced.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 130 }),
}));

// Records each store, so that resetState.js can restore its initial state.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const createdStores = [];
  const create = (initializer) => {
    const store = zustand.create(initializer);
    createdStores.push(store);
    return store;
  };
  return { ...zustand, create, createdStores };
});
