import { yupResolver } from "@hookform/resolvers/yup";
import { usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../navigation/routes";
import { deviceDetailsSchema, type DeviceDetailsInput } from "../../shared/domain/inputSchemas";
import { useActionRunner } from "../../shared/hooks/useActionRunner";
import { useDiscardConfirmation } from "../../shared/hooks/useDiscardConfirmation";

export interface DetailsForm {
  form: UseFormReturn<DeviceDetailsInput>;
  submitForm(): Promise<unknown>;
}

interface DetailsFormOptions<SaveResult> {
  defaultValues: DeviceDetailsInput;
  saveDetails(input: DeviceDetailsInput): Promise<SaveResult>;
  onSaved(result: SaveResult): void;
}

/** Validates and saves the device details, and asks before typed text is discarded. */
export function useDetailsForm<SaveResult>({
  defaultValues,
  saveDetails,
  onSaved,
}: DetailsFormOptions<SaveResult>): DetailsForm {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const navigation = useAppNavigation();
  const runAction = useActionRunner();
  const form = useForm<DeviceDetailsInput>({
    resolver: yupResolver(deviceDetailsSchema),
    defaultValues,
    mode: "onTouched",
  });
  const isSaved = useRef(false);

  function confirmLeave(): Promise<boolean> {
    return confirmDiscard({
      tone: "warning",
      title: t("newSession.discardTitle"),
      message: t("newSession.discardMessage"),
    });
  }

  usePreventRemove(form.formState.isDirty, async ({ data }) => {
    if (isSaved.current || (await confirmLeave())) {
      navigation.dispatch(data.action);
    }
  });

  async function submitDetails(input: DeviceDetailsInput): Promise<void> {
    const result = await saveDetails(input);
    isSaved.current = true;
    onSaved(result);
  }

  return { form, submitForm: () => form.handleSubmit((input) => runAction(() => submitDetails(input)))() };
}
