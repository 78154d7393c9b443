import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

/** An `account` store is reset at sign-out and account deletion; a `device` store is not. */
type StoreScope = 'device' | 'account';

interface PersistedStoreOptions<State> {
  key: string;
  scope: StoreScope;
  schema: z.ZodType<State>;
  initialState: NoInfer<State>;
  /** Defaults to AsyncStorage. */
  storage?: StateStorage;
}

const registeredStores: { scope: StoreScope; hydrate(): unknown; reset(): void }[] = [];

/** A store in AsyncStorage. Missing keys get their initial value; invalid data is discarded. */
export function createPersistedStore<State extends object>({
  key,
  scope,
  schema,
  initialState,
  storage = AsyncStorage,
}: PersistedStoreOptions<State>): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      name: key,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      merge: (stored) =>
        schema.safeParse({ ...initialState, ...(stored as object) }).data ?? initialState,
    }),
  );
  registeredStores.push({
    scope,
    hydrate: store.persist.rehydrate,
    reset: () => store.setState(initialState, true),
  });
  return store;
}

export async function hydratePersistedStores(): Promise<void> {
  await Promise.all(registeredStores.map((store) => store.hydrate()));
}

export function resetPersistedStores(scope: StoreScope): void {
  registeredStores.filter((store) => store.scope === scope).forEach((store) => store.reset());
}
