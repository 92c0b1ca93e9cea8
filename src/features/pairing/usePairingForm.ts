import { yupResolver } from "@hookform/resolvers/yup";
import { useEffect, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { getErrorCode, isConnectionError, type ErrorCode } from "../../shared/domain/appError";
import { pairingSchema } from "../../shared/domain/inputSchemas";
import type { PairingInput } from "../../shared/domain/pairing";
import { useStoredPairing } from "../../shared/hooks/usePairing";
import { useRuntime } from "../../shared/hooks/useRuntime";

interface PairingFailure {
  title: string;
  message?: string;
}

interface PairingForm {
  form: UseFormReturn<PairingInput>;
  /** A failure that no field caused. */
  failure: PairingFailure | null;
  submitForm(): Promise<unknown>;
}

export function usePairingForm(onPaired: () => void): PairingForm {
  const { t } = useTranslation();
  const { device, pairingFlowStore, pairingService } = useRuntime();
  const linkInput = useStore(pairingFlowStore, (state) => state.linkInput);
  const previousName = useStoredPairing()?.technicianName ?? "";
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);
  const form = useForm<PairingInput>({
    resolver: yupResolver(pairingSchema),
    defaultValues: { code: "", technicianName: previousName },
  });

  useEffect(() => {
    if (linkInput !== null) {
      form.reset({ ...linkInput, technicianName: linkInput.technicianName || form.getValues("technicianName") });
    }
  }, [form, linkInput]);

  async function pairDevice(input: PairingInput): Promise<void> {
    setErrorCode(null);
    try {
      await pairingService.pairDevice(input);
      device.haptics.playFeedback("success");
      pairingFlowStore.setState({ linkInput: null });
      onPaired();
    } catch (error) {
      device.haptics.playFeedback("warning");
      if (getErrorCode(error) === "code_invalid") {
        form.setError("code", { message: "code_invalid" }, { shouldFocus: true });
      } else {
        setErrorCode(getErrorCode(error));
      }
    }
  }

  function describeFailure(code: ErrorCode): PairingFailure {
    if (!isConnectionError(code)) {
      return { title: t("pairing.failed"), message: t(`errors.code.${code}`) };
    }
    // With a date in the past, the server's certificate is not valid yet and the request gets no response.
    const deviceYear = new Date(device.systemInfo.getTimeMs()).getFullYear();
    const isClockWrong = deviceYear < device.systemInfo.buildYear;
    return {
      title: t("pairing.noConnection"),
      message: isClockWrong ? t("pairing.checkDate", { deviceYear }) : undefined,
    };
  }

  return {
    form,
    failure: errorCode === null ? null : describeFailure(errorCode),
    submitForm: () => form.handleSubmit(pairDevice)(),
  };
}
