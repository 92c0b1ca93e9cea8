import type { Translations } from "../en";

export const steps: Translations["steps"] = {};
