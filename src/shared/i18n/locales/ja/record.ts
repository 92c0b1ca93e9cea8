import type { Translations } from "../en";

export const record: Translations["record"] = {};
