import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Converts the stored state of version `index + 1` to the next version. */
type StateMigration = (state: unknown) => unknown;

/**
 * A zustand store in AsyncStorage. Its version is `migrations.length + 1`: to change the shape of
 * `State`, append a migration. Updates wait for the stored state, so they never overwrite it.
 */
export function createPersistedStore<State extends object>(
  name: string,
  initialState: State,
  migrations: StateMigration[] = [],
) {
  let loadError: unknown;
  let loadPromise: Promise<void> | undefined;

  const useStore = create<State>()(
    persist(() => initialState, {
      name: `lanyard.${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      version: migrations.length + 1,
      migrate: (state, version) =>
        migrations
          .slice(version - 1)
          .reduce((current, migrate) => migrate(current), state) as State,
      skipHydration: true,
      onRehydrateStorage: () => (_state, error) => {
        loadError = error;
      },
    }),
  );

  async function readStoredState(): Promise<void> {
    await useStore.persist.rehydrate();
    if (!loadError) return;
    loadPromise = undefined;
    throw new Error(`Cannot read the stored state of store (${name})`, { cause: loadError });
  }

  function load(): Promise<void> {
    loadPromise ??= readStoredState();
    return loadPromise;
  }

  /** Resolves once the change is in storage. */
  async function update(getChanges: (state: State) => Partial<State>): Promise<void> {
    await load();
    await useStore.setState(getChanges);
  }

  return { useStore, load, update };
}
