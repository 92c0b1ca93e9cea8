import type { StepKey } from "../../shared/domain/enums";
import type { Session } from "../../shared/domain/session";
import type { ReadingsBuffer } from "./useReadingsBuffer";

/** A tool has no access to the step's result, which only the technician chooses. */
export interface StepToolProps<Key extends StepKey> {
  session: Session;
  buffer: ReadingsBuffer<Key>;
}
