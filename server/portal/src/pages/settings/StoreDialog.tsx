import { Select, TextInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import { useMutation } from "@tanstack/react-query";
import { useMemo, type FocusEvent, type ReactNode } from "react";
import { storeNameSchema } from "../../../../src/domain/storeSchemas.ts";
import { api, getResponseData, hasErrorCode, type Schemas } from "../../api/client.ts";
import { getErrorMessage } from "../../api/errorMessages.ts";
import { FormDialog } from "../../components/FormDialog.tsx";
import { useFormDraft } from "../../session/drafts.ts";
import { useSession } from "../../session/useSession.ts";
import { CURRENCY_OPTIONS, getTimeZoneOptions } from "./storeOptions.ts";

const SEARCHABLE_SELECT_PROPS = {
  searchable: true,
  selectFirstOptionOnChange: true,
  // Typing then replaces the current option's text instead of extending it.
  onFocus: (event: FocusEvent<HTMLInputElement>) => event.currentTarget.select(),
};

interface StoreDialogProps {
  /** The store to edit. Without it, the dialog adds one. */
  store?: Schemas["StoreDetails"];
  onClose: () => void;
}

export function StoreDialog({ store, onClose }: StoreDialogProps): ReactNode {
  const session = useSession();
  const { currency, timeZone } = store ?? session.store;
  const timeZoneOptions = useMemo(() => getTimeZoneOptions(timeZone), [timeZone]);
  const form = useForm({
    initialValues: { name: store?.name ?? "", currency, timeZone },
    validate: { name: (name) => storeNameSchema.safeParse(name).error?.issues[0]?.message },
  });
  useFormDraft(`store-${store?.id ?? "new"}`, form);
  const saveStore = useMutation({
    mutationFn: async (body: typeof form.values) => {
      if (store) {
        await getResponseData(
          api.PUT("/portal/api/stores/{storeId}", { params: { path: { storeId: store.id } }, body }),
        );
      } else {
        await getResponseData(api.POST("/portal/api/stores", { body }));
      }
    },
    onSuccess: onClose,
    onError: (error) => {
      if (hasErrorCode(error, "store_name_taken")) form.setFieldError("name", getErrorMessage(error));
    },
  });

  return (
    <FormDialog
      title={store ? "Edit store" : "Add a store"}
      submitLabel={store ? "Save" : "Add store"}
      mutation={saveStore}
      fieldErrorCode="store_name_taken"
      isDirty={form.isDirty()}
      onSubmit={form.onSubmit((values) => saveStore.mutate(values))}
      onClose={onClose}
    >
      <TextInput
        label="Name"
        description="Shown in the app and on reports."
        data-autofocus
        {...form.getInputProps("name")}
      />
      <Select
        label="Currency"
        description={
          store?.isCurrencyLocked
            ? "Fixed, because a device has paired with this store."
            : "It can’t change once a device has paired with this store."
        }
        data={CURRENCY_OPTIONS}
        disabled={store?.isCurrencyLocked}
        nothingFoundMessage="No match. Try a code, such as EUR."
        {...SEARCHABLE_SELECT_PROPS}
        {...form.getInputProps("currency", { withFocus: false })}
      />
      <Select
        label="Time zone"
        description="Sets the times shown and the day each record counts toward."
        data={timeZoneOptions}
        nothingFoundMessage="No match. Try a large city nearby."
        {...SEARCHABLE_SELECT_PROPS}
        {...form.getInputProps("timeZone", { withFocus: false })}
      />
    </FormDialog>
  );
}
