import type { z } from 'zod';
import { create } from 'zustand';
import { parseStoredJson } from '@/lib/json';
import { writeEntryWithRetries } from './storageRecovery';
import { readUserEntry } from './userStorage';

const storeReloaders: (() => void)[] = [];

/** Returns every scoped store to the open user's stored state, or to its initial state when there is none. */
export function reloadScopedStores(): void {
  for (const reloadStore of storeReloaders) reloadStore();
}

/** Creates a zustand store that takes its state from `loadState` again whenever a session starts or ends. */
export function createScopedStore<State extends object>(loadState: () => State) {
  const useStore = create<State>(loadState);
  storeReloaders.push(() => useStore.setState(loadState(), true));
  return useStore;
}

/** Creates a scoped store that is saved in the user's storage under `name` and survives restarts. */
export function createPersistedStore<State extends object>(
  name: string,
  schema: z.ZodType<State>,
  initialState: NoInfer<State>,
) {
  let loadedState = initialState;
  const useStore = createScopedStore(() => {
    loadedState = parseStoredJson(readUserEntry(name), schema) ?? initialState;
    return loadedState;
  });
  useStore.subscribe((state) => {
    if (state !== loadedState) void writeEntryWithRetries(name, JSON.stringify(state));
  });
  return useStore;
}
