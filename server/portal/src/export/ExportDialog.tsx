import { Alert, Loader, Radio, Stack, Text } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState, type ReactNode } from "react";
import type { EvaluationFilter } from "../../../src/domain/evaluationFilter.ts";
import { MAX_XLSX_ROW_COUNT, type ExportFormat } from "../../../src/domain/exportFormats.ts";
import { joinPhrases } from "../../../src/domain/labels.ts";
import { FormDialog } from "../components/FormDialog.tsx";
import { showSuccess } from "../components/notifications.tsx";
import { listActiveFilters } from "../pages/evaluations/filterLabels.ts";
import { useSession } from "../session/useSession.ts";
import { downloadExport } from "./downloadExport.ts";

interface ExportDialogProps {
  filter: EvaluationFilter;
  onClose: () => void;
}

/** Closing the dialog cancels a running export. */
export function ExportDialog({ filter, onClose }: ExportDialogProps): ReactNode {
  const { user } = useSession();
  const [dateBasis, setDateBasis] = useState(filter.dateBasis ?? "evaluation");
  const [format, setFormat] = useState<ExportFormat>("xlsx");
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const exportRecords = useMutation({
    mutationFn: () => {
      abortController.current = new AbortController();
      return downloadExport({ format, filter: { ...filter, dateBasis } }, abortController.current.signal);
    },
    onSuccess: (fileName) => {
      showSuccess(`Downloaded ${fileName}`);
      onClose();
    },
  });
  const filterLabels = listActiveFilters({ ...filter, dateBasis: undefined }, user.stores).map(({ label }) => label);

  return (
    <FormDialog
      title="Export"
      submitLabel="Download"
      mutation={exportRecords}
      onSubmit={() => exportRecords.mutate()}
      onClose={onClose}
    >
      <Text c="dimmed" style={{ overflowWrap: "anywhere" }}>
        {joinPhrases([...filterLabels, !filter.from && !filter.to && "All dates"])}
      </Text>
      <Radio.Group label="Records" value={dateBasis} onChange={setDateBasis} disabled={exportRecords.isPending}>
        <Stack gap="sm" mt={4}>
          <Radio value="evaluation" label="By evaluation date" description="Everything evaluated on these dates." />
          <Radio
            value="purchase"
            label="By purchase date"
            description="What was bought on these dates, for month-end."
          />
        </Stack>
      </Radio.Group>
      <Radio.Group label="Format" value={format} onChange={setFormat} disabled={exportRecords.isPending}>
        <Stack gap="sm" mt={4}>
          <Radio
            value="xlsx"
            label="Excel (XLSX)"
            description={`Best for spreadsheets. Up to ${MAX_XLSX_ROW_COUNT.toLocaleString("en-US")} records.`}
          />
          <Radio
            value="csv"
            label="CSV"
            description="For other software, with any number of records. Opened in Excel, its IMEIs lose digits."
          />
        </Stack>
      </Radio.Group>
      {exportRecords.isPending && (
        <Alert role="status" color="info" icon={<Loader size={18} color="var(--color-info)" />}>
          Exporting… A large export can take a minute. Keep this window open.
        </Alert>
      )}
    </FormDialog>
  );
}
