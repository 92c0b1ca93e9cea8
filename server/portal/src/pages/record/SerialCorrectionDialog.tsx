import { Text, TextInput } from "@mantine/core";
import { schemaResolver, useForm } from "@mantine/form";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import {
  serialCorrectionInputSchema,
  type SerialCorrectionInput,
  type SerialField,
} from "../../../../src/domain/annotationSchemas.ts";
import { getSerialLabel } from "../../../../src/domain/labels.ts";
import { isSuspectImei, normalizeSerialInput } from "../../../../src/domain/serial.ts";
import { api, getResponseData, type Schemas } from "../../api/client.ts";
import { ReasonInput } from "../../components/evaluation/ReasonInput.tsx";
import { FormDialog } from "../../components/FormDialog.tsx";
import { WarningAlert } from "../../components/WarningAlert.tsx";
import { useFormDraft } from "../../session/drafts.ts";
import classes from "./Record.module.css";

interface SerialCorrectionDialogProps {
  evaluation: Schemas["Evaluation"];
  field: SerialField;
  onClose: () => void;
}

export function SerialCorrectionDialog({ evaluation, field, onClose }: SerialCorrectionDialogProps): ReactNode {
  const currentSerial = evaluation[field];
  const label = getSerialLabel(field, null);
  const schema = serialCorrectionInputSchema.refine(({ serial }) => serial !== currentSerial, {
    path: ["serial"],
    message: "The record already has this value.",
  });
  const form = useForm<SerialCorrectionInput>({
    initialValues: { field, serial: currentSerial ?? "", reason: "" },
    validate: schemaResolver(schema, { sync: true }),
  });
  useFormDraft(`${field}-${evaluation.id}`, form);
  const params = { path: { sessionId: evaluation.id } };
  const correctSerial = useMutation({
    mutationFn: (body: SerialCorrectionInput) =>
      getResponseData(api.POST("/portal/api/evaluations/{sessionId}/serial-corrections", { params, body })),
    onSuccess: onClose,
  });

  return (
    <FormDialog
      title={`Correct ${label}`}
      submitLabel="Save correction"
      mutation={correctSerial}
      isDirty={form.isDirty()}
      onSubmit={form.onSubmit((values) => correctSerial.mutate(values))}
      onClose={onClose}
    >
      <Text c="dimmed">
        Labels, reports and exports will show the new value. The original stays on the record, and search finds both.
      </Text>
      <TextInput
        label={label}
        classNames={{ input: classes.serial }}
        autoComplete="off"
        autoCapitalize="characters"
        spellCheck={false}
        data-autofocus
        {...form.getInputProps("serial")}
      />
      {isSuspectImei(normalizeSerialInput(form.values.serial)) && (
        <WarningAlert>This doesn’t look like a valid IMEI. Check the digits; you can still save it.</WarningAlert>
      )}
      <ReasonInput {...form.getInputProps("reason")} />
    </FormDialog>
  );
}
