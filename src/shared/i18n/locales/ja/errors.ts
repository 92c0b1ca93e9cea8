import type { Translations } from "../en";

export const errors: Translations["errors"] = {};
