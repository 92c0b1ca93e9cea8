import type { Translations } from "../en";

export const menu: Translations["menu"] = {};
