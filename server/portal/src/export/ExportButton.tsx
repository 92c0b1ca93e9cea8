import { Button } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { mdiDownload } from "@mdi/js";
import type { ReactNode } from "react";
import type { EvaluationFilter } from "../../../src/domain/evaluationFilter.ts";
import { Icon } from "../components/Icon.tsx";
import { ExportDialog } from "./ExportDialog.tsx";

export function ExportButton({ filter }: { filter: EvaluationFilter }): ReactNode {
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <>
      <Button variant="default" leftSection={<Icon path={mdiDownload} />} onClick={open}>
        Export
      </Button>
      {isOpen && <ExportDialog filter={filter} onClose={close} />}
    </>
  );
}
