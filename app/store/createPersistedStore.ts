import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const loaders: (() => Promise<void> | void)[] = [];

/** A store of this device's own settings. It is read before the first screen shows. */
export function createPersistedStore<State extends object>(name: string, initial: State) {
  const store = create<State>()(
    persist(() => initial, { name, storage: createJSONStorage(() => AsyncStorage), skipHydration: true }),
  );
  loaders.push(store.persist.rehydrate);
  return store;
}

export async function loadPersistedStores(): Promise<void> {
  await Promise.all(loaders.map((load) => load()));
}
