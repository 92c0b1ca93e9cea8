import type { ReactNode } from "react";
import { formatDay, formatTime, getStoreDay } from "../../../src/domain/storeTime.ts";
import { CaptionedValue } from "./CaptionedValue.tsx";

/** A date above its time, both in `timeZone`. */
export function DateTimeCell({ instant, timeZone }: { instant: string; timeZone: string }): ReactNode {
  return (
    <time dateTime={instant} style={{ whiteSpace: "nowrap" }}>
      <CaptionedValue caption={formatTime(instant, timeZone)}>
        {formatDay(getStoreDay(instant, timeZone))}
      </CaptionedValue>
    </time>
  );
}
