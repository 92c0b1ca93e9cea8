import { SegmentedControl, Text, TextInput } from "@mantine/core";
import { useForm, type FormErrors } from "@mantine/form";
import { useState, type ReactNode } from "react";
import {
  OUTCOME_KINDS,
  reasonSchema,
  type OutcomeInput,
  type OutcomeKind,
} from "../../../../src/domain/annotationSchemas.ts";
import { OUTCOME_LABELS } from "../../../../src/domain/labels.ts";
import { describeAmountError, formatDecimal, formatMoney, parseAmount } from "../../../../src/domain/money.ts";
import { hasMinimumRole } from "../../../../src/domain/roles.ts";
import { formatDay, getStoreDay } from "../../../../src/domain/storeTime.ts";
import type { Schemas } from "../../api/client.ts";
import { useFormDraft } from "../../session/drafts.ts";
import { useSession } from "../../session/useSession.ts";
import { FormDialog } from "../FormDialog.tsx";
import { WarningAlert } from "../WarningAlert.tsx";
import { ReasonInput } from "./ReasonInput.tsx";
import { useRecordOutcome } from "./useRecordOutcome.ts";

const KIND_OPTIONS = OUTCOME_KINDS.map((value) => ({ value, label: OUTCOME_LABELS[value] }));

interface OutcomeDialogProps {
  evaluation: Schemas["Evaluation"];
  onClose: () => void;
}

export function getOutcomeActionLabel({ status, outcome }: Pick<Schemas["Evaluation"], "status" | "outcome">): string {
  if (outcome) return "Change outcome";
  return status === "completed" ? "Record outcome" : "Void evaluation";
}

function PurchaseReversalWarning({ evaluation }: Pick<OutcomeDialogProps, "evaluation">): ReactNode {
  const { amountPaid, purchaseDate, store } = evaluation;
  if (amountPaid === null || purchaseDate === null) return null;
  return (
    <WarningAlert>
      This takes {formatMoney(amountPaid, store)} off the payouts of {formatDay(purchaseDate)}.
    </WarningAlert>
  );
}

export function OutcomeDialog({ evaluation, onClose }: OutcomeDialogProps): ReactNode {
  const { store, offerAmount } = evaluation;
  const { user } = useSession();
  const [today] = useState(() => getStoreDay(new Date(), store.timeZone));
  const evaluationDay = getStoreDay(evaluation.reportingTime, store.timeZone);
  const isCompleted = evaluation.status === "completed";
  const recordOutcome = useRecordOutcome(evaluation);
  const form = useForm<{ kind: OutcomeKind; amountText: string; purchaseDate: string; reason: string }>({
    initialValues: {
      kind: isCompleted ? "purchased" : "voided",
      amountText: formatDecimal(evaluation.amountPaid ?? offerAmount ?? 0, store.currencyExponent),
      purchaseDate: evaluation.defaultPurchaseDate,
      reason: evaluation.voidReason ?? "",
    },
  });
  useFormDraft(`outcome-${evaluation.id}`, form);
  const { kind, amountText, purchaseDate, reason } = form.values;

  function parseForm(): { input: OutcomeInput } | { errors: FormErrors } {
    if (kind === "declined") return { input: { kind } };
    if (kind === "voided") {
      const { error } = reasonSchema.safeParse(reason);
      return error ? { errors: { reason: error.issues[0]?.message } } : { input: { kind, reason } };
    }
    const { amount, error } = parseAmount(amountText, store.currencyExponent);
    if (error) return { errors: { amountText: describeAmountError(error, store) } };
    // The server supplies an unchanged date, so that this computer's clock never dates a purchase.
    if (!form.isDirty("purchaseDate")) return { input: { kind, amountPaid: amount } };
    if (purchaseDate < evaluationDay || purchaseDate > today) {
      return { errors: { purchaseDate: `Choose a date from ${formatDay(evaluationDay)} to today.` } };
    }
    return { input: { kind, amountPaid: amount, purchaseDate } };
  }

  function submitForm(): void {
    const result = parseForm();
    if ("errors" in result) form.setErrors(result.errors);
    else recordOutcome.mutate(result.input, { onSuccess: onClose });
  }

  return (
    <FormDialog
      title={getOutcomeActionLabel(evaluation)}
      submitLabel="Save outcome"
      mutation={recordOutcome}
      isDirty={form.isDirty()}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Text c="dimmed" style={{ overflowWrap: "anywhere" }}>
        No. {evaluation.recordNumber} · {evaluation.deviceLabel}
      </Text>
      {isCompleted && (
        <SegmentedControl
          aria-label="Outcome"
          fullWidth
          data={KIND_OPTIONS}
          styles={{ label: { paddingInline: 0 } }}
          {...form.getInputProps("kind")}
        />
      )}
      {kind === "purchased" && (
        <TextInput
          label={`Amount paid (${store.currency})`}
          description={offerAmount !== null && `The offer was ${formatMoney(offerAmount, store)}.`}
          inputMode="decimal"
          autoComplete="off"
          data-autofocus
          {...form.getInputProps("amountText")}
          onFocus={(event) => event.currentTarget.select()}
        />
      )}
      {kind === "purchased" && hasMinimumRole(user.role, "manager") && (
        <TextInput
          type="date"
          label="Purchase date"
          description="The amount counts as spending on this day."
          min={evaluationDay}
          max={today}
          {...form.getInputProps("purchaseDate")}
        />
      )}
      {kind === "declined" && (
        <Text>The customer keeps the device. If you agree on a price later, change the outcome to Purchased.</Text>
      )}
      {kind === "voided" && <ReasonInput data-autofocus {...form.getInputProps("reason")} />}
      {kind !== "purchased" && <PurchaseReversalWarning evaluation={evaluation} />}
    </FormDialog>
  );
}
