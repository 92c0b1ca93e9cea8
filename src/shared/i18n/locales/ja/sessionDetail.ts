import type { Translations } from "../en";

export const sessionDetail: Translations["sessionDetail"] = {};
