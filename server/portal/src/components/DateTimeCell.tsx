import { Text } from "@mantine/core";
import type { ReactNode } from "react";
import { formatDay, formatTime, getStoreDay } from "../../../src/domain/storeTime.ts";

/** A date above its time, both in `timeZone`. */
export function DateTimeCell({ instant, timeZone }: { instant: string; timeZone: string }): ReactNode {
  return (
    <time dateTime={instant} style={{ whiteSpace: "nowrap" }}>
      {formatDay(getStoreDay(instant, timeZone))}{" "}
      <Text span display="block" fz="xs" c="dimmed">
        {formatTime(instant, timeZone)}
      </Text>
    </time>
  );
}
