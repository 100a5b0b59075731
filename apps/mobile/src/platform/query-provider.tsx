import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { useState, type ReactNode } from "react";
import { QUERY_CACHE_KEY, createAccountStorage } from "./account-storage";
import {
  CACHE_LIFETIME_MS,
  createQueryClient,
  isPermanentError,
} from "./query-client";
import { useRuntime } from "./runtime";
import { serializeCache } from "./serialize-cache";

/** Provides one account's query cache, restored from the device. Key it by `userId`. */
export function QueryProvider({
  userId,
  children,
}: {
  userId: string | undefined;
  children: ReactNode;
}): ReactNode {
  const { sessionStore } = useRuntime();
  const [queryClient] = useState(createQueryClient);
  const [persister] = useState(() =>
    createAsyncStoragePersister({
      key: QUERY_CACHE_KEY,
      storage: createAccountStorage(sessionStore, userId),
      serialize: serializeCache,
    }),
  );

  return (
    <PersistQueryClientProvider
      client={queryClient}
      onSuccess={() => void queryClient.invalidateQueries()}
      persistOptions={{
        persister,
        maxAge: CACHE_LIFETIME_MS,
        buster: Constants.expoConfig?.version,
        dehydrateOptions: {
          shouldDehydrateQuery: ({ state }) =>
            state.data !== undefined && !isPermanentError(state.error),
        },
      }}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
