import { useAppNavigation } from "../../navigation/routes";
import type { Session } from "../../shared/domain/session";
import { useRuntime } from "../../shared/hooks/useRuntime";
import { useDetailsForm, type DetailsForm } from "./useDetailsForm";

export function useEditDetailsForm(session: Session): DetailsForm {
  const { sessionService } = useRuntime();
  const navigation = useAppNavigation();
  return useDetailsForm({
    defaultValues: {
      technicianName: session.technicianName,
      deviceLabel: session.deviceLabel,
      serial: session.serial ?? "",
      secondarySerial: session.secondarySerial ?? "",
      customerRef: session.customerRef ?? "",
    },
    saveDetails: (input) => sessionService.saveDeviceDetails(session.id, input),
    onSaved: () => navigation.goBack(),
  });
}
