import type { Translations } from "../en";

export const report: Translations["report"] = {};
