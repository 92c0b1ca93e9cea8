import type { Translations } from "../en";

export const newSession: Translations["newSession"] = {};
