import type { Translations } from "../en";

export const summary: Translations["summary"] = {};
