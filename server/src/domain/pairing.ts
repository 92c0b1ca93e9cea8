export const PAIRING_KINDS = ["customer_device", "store_unit"] as const;

export type PairingKind = (typeof PAIRING_KINDS)[number];
