import type { PageSize } from "../device/reportSharing";

/** The ISO 3166 regions whose paper size is US Letter in Unicode CLDR. */
const LETTER_REGION_CODES = ["BZ", "CA", "CL", "CO", "CR", "GT", "MX", "NI", "PA", "PH", "PR", "SV", "US", "VE"];

export function getPageSize(regionCode: string | null): PageSize {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? "letter" : "a4";
}
