import type { SessionRow } from "../../db/schema/sessions.ts";
import type { SerialField } from "../../domain/annotationSchemas.ts";

/** Returns the serials that pages, labels, reports and exports show: the corrected ones, else the recorded ones. */
export function getCurrentSerials(
  session: Pick<SessionRow, SerialField | "correctedSerial" | "correctedSecondarySerial">,
): Record<SerialField, string | null> {
  return {
    serial: session.correctedSerial ?? session.serial,
    secondarySerial: session.correctedSecondarySerial ?? session.secondarySerial,
  };
}

/** Returns the grade and the offer of a completed session. Those of any other session are drafts, returned as null. */
export function getFinalAssessment({
  status,
  grade,
  offerAmount,
}: Pick<SessionRow, "status" | "grade" | "offerAmount">): Pick<SessionRow, "grade" | "offerAmount"> {
  return status === "completed" ? { grade, offerAmount } : { grade: null, offerAmount: null };
}
