import { expect, test } from "vitest";
import { resolveRangePreset } from "./rangePresets.ts";

test.for([
  ["today", "2027-01-09", "2027-01-09", "2027-01-09"],
  ["last-7-days", "2027-03-16", "2027-03-10", "2027-03-16"],
  ["last-30-days", "2027-01-09", "2026-12-11", "2027-01-09"],
  ["this-month", "2027-01-09", "2027-01-01", "2027-01-09"],
  ["last-month", "2027-01-01", "2026-12-01", "2026-12-31"],
  ["last-month", "2028-03-31", "2028-02-01", "2028-02-29"],
  ["this-year", "2028-12-31", "2028-01-01", "2028-12-31"],
] as const)("resolves %s on %s to %s through %s", ([preset, today, from, to]) => {
  expect(resolveRangePreset(preset, today)).toEqual({ from, to });
});
