import { createContext } from "react";
import type { Haptics } from "../device/haptics";
import { useRequiredContext } from "./useRequiredContext";

export const HapticsContext = createContext<Haptics | null>(null);

export function useHaptics(): Haptics {
  return useRequiredContext(HapticsContext, "HapticsContext");
}
