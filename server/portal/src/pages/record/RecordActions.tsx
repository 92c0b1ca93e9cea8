import { Button, Group } from "@mantine/core";
import { mdiPencilOutline, mdiPrinterOutline, mdiTagOutline } from "@mdi/js";
import type { ReactNode } from "react";
import type { Schemas } from "../../api/client.ts";
import { LabelDialog } from "../../components/evaluation/LabelDialog.tsx";
import { getOutcomeActionLabel, OutcomeDialog } from "../../components/evaluation/OutcomeDialog.tsx";
import { Icon } from "../../components/Icon.tsx";
import { printPage } from "../../hooks/usePrintOnMount.ts";
import { useDialogState } from "../../session/drafts.ts";
import printClasses from "./print.module.css";

export function RecordActions({ evaluation }: { evaluation: Schemas["Evaluation"] }): ReactNode {
  const [dialogName, setDialogName] = useDialogState<"outcome" | "label" | null>(`record-${evaluation.id}`, null);
  const dialogProps = { evaluation, onClose: () => setDialogName(null) };
  return (
    <div className={printClasses.screenOnly}>
      <Group gap="sm" grow preventGrowOverflow={false}>
        <Button
          variant="default"
          leftSection={<Icon path={mdiPencilOutline} />}
          onClick={() => setDialogName("outcome")}
        >
          {getOutcomeActionLabel(evaluation)}
        </Button>
        <Button variant="default" leftSection={<Icon path={mdiTagOutline} />} onClick={() => setDialogName("label")}>
          Print label
        </Button>
        <Button leftSection={<Icon path={mdiPrinterOutline} />} onClick={() => printPage()}>
          Print report
        </Button>
      </Group>
      {dialogName === "outcome" && <OutcomeDialog {...dialogProps} />}
      {dialogName === "label" && <LabelDialog {...dialogProps} />}
    </div>
  );
}
