import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import type { FileStorage } from '../services/file-storage';
import { getCurrentUser } from '../store/session-store';
import { CACHE_MAX_AGE_MS } from './query-client';

export function getCacheFileName(userId: string): string {
  return `query-cache-${userId}.json`;
}

export function createPersistOptions(
  fileStorage: FileStorage,
  userId: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      key: getCacheFileName(userId),
      throttleTime: 2000,
      storage: {
        getItem: (fileName) => fileStorage.readText(fileName),
        // A throttled write can fire after sign-out has deleted the file.
        setItem: async (fileName, text) => {
          if (getCurrentUser()?.id === userId) await fileStorage.writeText(fileName, text);
        },
        removeItem: (fileName) => fileStorage.deleteFile(fileName),
      },
    }),
    maxAge: CACHE_MAX_AGE_MS,
    // A release may expect other response fields, so it starts with an empty cache.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      // The default drops a query whose refetch failed, which is every query while offline.
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.gcTime === CACHE_MAX_AGE_MS,
      shouldDehydrateMutation: () => false,
    },
  };
}
