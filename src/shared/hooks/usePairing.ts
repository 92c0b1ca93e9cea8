import { useQuery } from "@tanstack/react-query";
import { createContext } from "react";
import type { Pairing } from "../domain/pairing";
import { QUERY_KEYS } from "./queryKeys";
import { useRequiredContext } from "./useRequiredContext";
import { useRuntime } from "./useRuntime";

/** Provided by the navigator, which removes the paired screens in the same render in which it becomes null. */
export const PairingContext = createContext<Pairing | null>(null);

/** Returns null when the device is not paired. */
export function useStoredPairing(): Pairing | null {
  const { pairingService } = useRuntime();
  return useQuery({ queryKey: QUERY_KEYS.pairing, queryFn: pairingService.getPairing }).data ?? null;
}

/** For screens that exist only while the device is paired. */
export function usePairing(): Pairing {
  return useRequiredContext(PairingContext, "PairingContext");
}
