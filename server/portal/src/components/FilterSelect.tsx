import { NativeSelect } from "@mantine/core";
import type { ReactNode } from "react";

interface FilterSelectProps {
  label: string;
  /** The option that turns the filter off, such as "All stores". */
  allLabel: string;
  options: { value: string; label: string }[];
  value: string | undefined;
  onChange: (value: string) => void;
}

export function FilterSelect({ label, allLabel, options, value = "", onChange }: FilterSelectProps): ReactNode {
  return (
    <NativeSelect
      label={label}
      data={[{ value: "", label: allLabel }, ...options]}
      value={value}
      onChange={(event) => onChange(event.currentTarget.value)}
    />
  );
}
