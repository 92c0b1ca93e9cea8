import { Button, Menu, SimpleGrid, TextInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import { mdiCalendarOutline, mdiCheck } from "@mdi/js";
import type { ReactNode } from "react";
import type { DayRange } from "../../../../src/domain/dayRange.ts";
import { RANGE_PRESET_LABELS, RANGE_PRESETS, type RangePreset } from "../../../../src/domain/rangePresets.ts";
import { FormDialog } from "../../components/FormDialog.tsx";
import { Icon } from "../../components/Icon.tsx";
import { useDialogState, useFormDraft } from "../../session/drafts.ts";
import { validateRange } from "./ranges.ts";

interface CustomRangeProps {
  range: DayRange;
  onSelectRange: (range: DayRange) => void;
}

interface RangeMenuProps extends CustomRangeProps {
  /** Undefined for a custom range. */
  preset: RangePreset | undefined;
  onSelectPreset: (preset: RangePreset) => void;
}

function CustomRangeDialog({ range, onSelectRange, onClose }: CustomRangeProps & { onClose: () => void }): ReactNode {
  const form = useForm<DayRange>({ initialValues: range, validate: validateRange });
  useFormDraft("custom-range", form);
  const submitForm = form.onSubmit((values) => {
    onSelectRange(values);
    onClose();
  });
  return (
    <FormDialog
      title="Custom dates"
      submitLabel="Apply"
      mutation={{ isPending: false, error: null }}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput type="date" label="First day" data-autofocus {...form.getInputProps("from")} />
        <TextInput type="date" label="Last day" {...form.getInputProps("to")} />
      </SimpleGrid>
    </FormDialog>
  );
}

export function RangeMenu({ preset, range, onSelectPreset, onSelectRange }: RangeMenuProps): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useDialogState("custom-range", false);
  const label = preset ? RANGE_PRESET_LABELS[preset] : "Custom dates";
  return (
    <>
      <Menu position="bottom-start" width={208}>
        <Menu.Target>
          <Button variant="default" aria-label={`Dates: ${label}`} leftSection={<Icon path={mdiCalendarOutline} />}>
            {label}
          </Button>
        </Menu.Target>
        <Menu.Dropdown>
          {RANGE_PRESETS.map((option) => (
            <Menu.Item
              key={option}
              aria-current={option === preset}
              rightSection={option === preset && <Icon path={mdiCheck} size={18} />}
              onClick={() => onSelectPreset(option)}
            >
              {RANGE_PRESET_LABELS[option]}
            </Menu.Item>
          ))}
          <Menu.Divider />
          <Menu.Item onClick={() => setIsDialogOpen(true)}>Custom dates…</Menu.Item>
        </Menu.Dropdown>
      </Menu>
      {isDialogOpen && (
        <CustomRangeDialog range={range} onSelectRange={onSelectRange} onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
