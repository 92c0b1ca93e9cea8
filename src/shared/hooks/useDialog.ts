import { createContext } from "react";
import { useStore } from "zustand";
import type { DialogActions, DialogRequest, DialogStore } from "../../store/dialogStore";
import { useRequiredContext } from "./useRequiredContext";

export const DialogStoreContext = createContext<DialogStore | null>(null);

function useDialogStore(): DialogStore {
  return useRequiredContext(DialogStoreContext, "DialogStoreContext");
}

export function useDialog(): DialogActions {
  return useStore(useDialogStore(), (state) => state.actions);
}

export function useActiveDialogRequest(): DialogRequest | undefined {
  return useStore(useDialogStore(), (state) => state.queue[0]);
}
