import type { Translations } from "../en";

export const pairing: Translations["pairing"] = {};
