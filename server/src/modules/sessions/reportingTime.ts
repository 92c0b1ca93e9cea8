import { addMilliseconds, MINUTE_MS } from "../../clock.ts";

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

/**
 * Returns `deviceTime` if it is plausible, else `receivedAt`. An evaluation can only happen between the device's
 * first pairing and the record's receipt, and the server's clock measured both.
 */
export function resolveReportingTime(
  deviceTime: Date,
  firstPairedAt: Date,
  receivedAt: Date,
): { reportingTime: Date; hasClockSkew: boolean } {
  const hasClockSkew =
    deviceTime < addMilliseconds(firstPairedAt, -CLOCK_TOLERANCE_MS) ||
    deviceTime > addMilliseconds(receivedAt, CLOCK_TOLERANCE_MS);
  return { reportingTime: hasClockSkew ? receivedAt : deviceTime, hasClockSkew };
}
