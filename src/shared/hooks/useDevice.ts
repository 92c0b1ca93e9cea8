import type { Device } from "../device/device";
import { useRuntime } from "./useRuntime";

export function useDevice(): Device {
  return useRuntime().device;
}
