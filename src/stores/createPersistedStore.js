import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const jsonStorage = createJSONStorage(() => AsyncStorage);
const hydrations = [];

/**
 * Creates a zustand store that AsyncStorage keeps under `dandle.<name>`.
 *
 * `setState` returns a promise that resolves when the state is on disk. It rejects if the stored
 * value could not be read, so that an unreadable value is never overwritten.
 *
 * @param {object} options
 * @param {string} options.name
 * @param {number} options.version The format version. A new version needs `migrate`.
 * @param {object} options.initialState
 * @param {(state: object, storedVersion: number) => object} [options.migrate]
 */
export const createPersistedStore = ({ name, version, initialState, migrate }) => {
  let hydrationError;

  const migrateState = (state, storedVersion) => {
    if (!migrate || storedVersion > version) {
      throw new Error(`Store name=${name} cannot migrate version ${storedVersion} to ${version}`);
    }
    return migrate(state, storedVersion);
  };

  const store = create(
    persist(() => initialState, {
      name: `dandle.${name}`,
      version,
      migrate: migrateState,
      storage: {
        ...jsonStorage,
        setItem: (key, value) =>
          hydrationError ? Promise.reject(hydrationError) : jsonStorage.setItem(key, value),
      },
      skipHydration: true,
      onRehydrateStorage: () => (_state, error) => {
        hydrationError = error;
      },
    }),
  );
  hydrations.push(store.persist.rehydrate());
  return store;
};

export const waitForPersistedStores = () => Promise.all(hydrations);
