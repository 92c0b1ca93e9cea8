import type { Translations } from "../en";

export const tools: Translations["tools"] = {};
