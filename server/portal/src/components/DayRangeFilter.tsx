import { DatePickerInput } from "@mantine/dates";
import { mdiCalendarOutline } from "@mdi/js";
import dayjs from "dayjs";
import type { ReactNode } from "react";
import { Icon } from "./Icon.tsx";

interface DayRangeFilterProps {
  /** The first and last day, as "YYYY-MM-DD". `to` is absent between the two clicks of a selection. */
  from: string | undefined;
  to: string | undefined;
  onChange: (range: { from: string | null; to: string | null }) => void;
}

/** Example: "Jan 1 – Jan 31, 2020". The current year is omitted, so that most ranges fit a narrow field. */
function formatDayRange(from: string, to: string | undefined): string {
  const firstDayText = dayjs(from).format("MMM D");
  if (to === undefined) return `${firstDayText} –`;
  const lastDayText = dayjs(to).format(dayjs().isSame(to, "year") ? "MMM D" : "MMM D, YYYY");
  return from === to ? lastDayText : `${firstDayText} – ${lastDayText}`;
}

export function DayRangeFilter({ from, to, onChange }: DayRangeFilterProps): ReactNode {
  return (
    <DatePickerInput
      type="range"
      label="Dates"
      placeholder="All dates"
      valueFormatter={() => (from ? formatDayRange(from, to) : "")}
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
