import { createStore, type StoreApi } from "zustand";
import type { UploadProgress } from "../shared/domain/uploadProgress";

interface UploadProgressState {
  /** Null while no upload runs. */
  progress: UploadProgress | null;
}

export type UploadProgressStore = StoreApi<UploadProgressState>;

export function createUploadProgressStore(): UploadProgressStore {
  return createStore<UploadProgressState>(() => ({ progress: null }));
}
