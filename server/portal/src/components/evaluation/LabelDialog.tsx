import { Button, QRCode, Stack, Text } from "@mantine/core";
import type { ReactNode } from "react";
import { createPortal } from "react-dom";
import { describeGrade, SESSION_STATUS_LABELS } from "../../../../src/domain/labels.ts";
import { describeFailedSteps, describeResultCounts } from "../../../../src/domain/labelsSteps.ts";
import type { Schemas } from "../../api/client.ts";
import { printPage, usePrintOnMount } from "../../hooks/usePrintOnMount.ts";
import { Dialog, DialogActions } from "../Dialog.tsx";
import classes from "./LabelDialog.module.css";

interface LabelDialogProps {
  evaluation: Schemas["Evaluation"];
  onClose: () => void;
}

function Label({ evaluation }: Pick<LabelDialogProps, "evaluation">): ReactNode {
  const { recordNumber, grade, status, deviceLabel, serial, secondarySerial, failedStepKeys, steps, url } = evaluation;
  const serialText = serial ?? secondarySerial ?? "No serial";
  return (
    <div className={classes.label}>
      <div className={classes.fields}>
        <div className={classes.heading}>
          <span>No. {recordNumber}</span>
          <span>{grade ? describeGrade(grade) : SESSION_STATUS_LABELS[status]}</span>
        </div>
        <div className={classes.model}>{deviceLabel}</div>
        <div className={classes.serial} data-long={serialText.length > 16}>
          {serialText}
        </div>
        <div className={classes.results}>{describeFailedSteps(failedStepKeys) || describeResultCounts(steps)}</div>
      </div>
      <div className={classes.code}>
        <QRCode
          value={url}
          size="20mm"
          margin={3}
          color="#000000"
          errorCorrectionLevel="L"
          aria-label="QR code that opens the record"
        />
        Gradebench
      </div>
    </div>
  );
}

/** Previews the label and prints it. While it is open, the label is the document's only printed content. */
export function LabelDialog({ evaluation, onClose }: LabelDialogProps): ReactNode {
  usePrintOnMount();
  return (
    <>
      <Dialog title="Print label" onClose={onClose}>
        <Stack>
          <div className={classes.preview}>
            <Label evaluation={evaluation} />
          </div>
          <Text c="dimmed">Print on 50 × 25 mm labels at 100% scale.</Text>
          <DialogActions>
            <Button variant="default" onClick={() => printPage()}>
              Print again
            </Button>
            <Button data-autofocus onClick={onClose}>
              Done
            </Button>
          </DialogActions>
        </Stack>
      </Dialog>
      {createPortal(
        <div className={classes.printRoot}>
          <Label evaluation={evaluation} />
        </div>,
        document.body,
      )}
    </>
  );
}
