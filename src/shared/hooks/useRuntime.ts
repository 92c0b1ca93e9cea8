import type { QueryClient } from "@tanstack/react-query";
import { createContext } from "react";
import type { PairingFlowStore } from "../../store/pairingFlowStore";
import type { PreferencesStore } from "../../store/preferencesStore";
import type { UploadProgressStore } from "../../store/uploadProgressStore";
import type { Device } from "../device/device";
import type { Services } from "../services/services";
import { useRequiredContext } from "./useRequiredContext";

/** The services and stores of one app launch. */
export interface AppRuntime extends Services {
  device: Device;
  queryClient: QueryClient;
  pairingFlowStore: PairingFlowStore;
  preferencesStore: PreferencesStore;
  uploadProgressStore: UploadProgressStore;
}

export const RuntimeContext = createContext<AppRuntime | null>(null);

/** For hooks only: components reach services through a hook. */
export function useRuntime(): AppRuntime {
  return useRequiredContext(RuntimeContext, "RuntimeContext");
}
