import { QueryClient } from "@tanstack/react-query";
import type { SyncApi } from "../shared/api/syncApi";
import { invalidateChangedQueries, QUERY_KEYS } from "../shared/hooks/queryKeys";
import type { AppRuntime } from "../shared/hooks/useRuntime";
import type { AppDependencies } from "../shared/services/appDependencies";
import { createServices } from "../shared/services/services";
import { createPairingFlowStore } from "../store/pairingFlowStore";
import { createPreferencesStore } from "../store/preferencesStore";
import { createUploadProgressStore } from "../store/uploadProgressStore";

/** Opens the database and reads what the first screen needs. */
export async function createAppRuntime(
  { device, openDatabase }: AppDependencies,
  syncApi: SyncApi,
): Promise<AppRuntime> {
  // Queries read SQLite, so they run offline and become stale only through a write.
  // gcTime is 0, so that a form never takes its initial text from an outdated cache entry.
  const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: "always", staleTime: Infinity, gcTime: 0, retry: false } },
  });
  const uploadProgressStore = createUploadProgressStore();
  const services = await createServices({
    connection: await openDatabase(),
    device,
    syncApi,
    onChange: (change) => void invalidateChangedQueries(queryClient, change),
    onUploadProgress: (progress) => uploadProgressStore.setState({ progress }),
  });
  queryClient.setQueryDefaults(QUERY_KEYS.pairing, { gcTime: Infinity });
  queryClient.setQueryData(QUERY_KEYS.pairing, await services.pairingService.getPairing());

  return {
    ...services,
    device,
    queryClient,
    uploadProgressStore,
    pairingFlowStore: createPairingFlowStore(),
    preferencesStore: createPreferencesStore(await services.preferencesService.getPreferences()),
  };
}
