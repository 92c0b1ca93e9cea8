import type { PairingKind } from "./pairing.ts";

export const PAIRING_KIND_LABELS: Record<PairingKind, string> = {
  customer_device: "Customer’s device",
  store_unit: "Store test unit",
};

/** Names a device in the portal and the audit log, since a pairing has no model name. */
export function formatDeviceName(deviceId: string): string {
  return `Device ${deviceId.slice(0, 6).toUpperCase()}`;
}
