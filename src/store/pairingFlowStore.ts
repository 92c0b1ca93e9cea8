import { createStore, type StoreApi } from "zustand";
import type { PairingKind } from "../shared/domain/enums";
import type { PairingInput } from "../shared/domain/pairing";

export interface Unpairing {
  status: "running" | "succeeded" | "failed";
  pairingKind: PairingKind;
}

/** State that outlives the screens which the navigator replaces when the pairing changes. */
interface PairingFlowState {
  /** Form values from a pairing link that has not been used yet. */
  linkInput: PairingInput | null;
  /** The latest unpairing, until its confirmation screen is dismissed. */
  unpairing: Unpairing | null;
}

export type PairingFlowStore = StoreApi<PairingFlowState>;

export function createPairingFlowStore(): PairingFlowStore {
  return createStore<PairingFlowState>(() => ({ linkInput: null, unpairing: null }));
}
