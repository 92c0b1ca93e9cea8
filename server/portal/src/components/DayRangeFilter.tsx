import { DatePickerInput } from "@mantine/dates";
import { mdiCalendarOutline } from "@mdi/js";
import type { ReactNode } from "react";
import { Icon } from "./Icon.tsx";

interface DayRangeFilterProps {
  /** The first and last day, as "YYYY-MM-DD". `to` is absent between the two clicks of a selection. */
  from: string | undefined;
  to: string | undefined;
  onChange: (range: { from: string | null; to: string | null }) => void;
}

export function DayRangeFilter({ from, to, onChange }: DayRangeFilterProps): ReactNode {
  return (
    <DatePickerInput
      type="range"
      label="Dates"
      placeholder="All dates"
      valueFormat="MMM D"
      // A range and its clear button need the whole width of a narrow field.
      leftSection={from === undefined && <Icon path={mdiCalendarOutline} />}
      leftSectionPointerEvents="none"
      allowSingleDateInRange
      clearable
      value={[from ?? null, to ?? null]}
      onChange={([firstDay, lastDay]) => onChange({ from: firstDay, to: lastDay })}
    />
  );
}
