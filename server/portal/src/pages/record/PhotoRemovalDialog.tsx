import { Text } from "@mantine/core";
import { schemaResolver, useForm } from "@mantine/form";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { photoRemovalInputSchema } from "../../../../src/domain/annotationSchemas.ts";
import { api, getResponseData } from "../../api/client.ts";
import { ReasonInput } from "../../components/evaluation/ReasonInput.tsx";
import { FormDialog } from "../../components/FormDialog.tsx";
import { useFormDraft } from "../../session/drafts.ts";
import type { PhotoReference } from "./PhotoImage.tsx";

export function PhotoRemovalDialog({ photo, onClose }: { photo: PhotoReference; onClose: () => void }): ReactNode {
  const { sessionId, photoId, title } = photo;
  const form = useForm({
    initialValues: { reason: "" },
    validate: schemaResolver(photoRemovalInputSchema, { sync: true }),
  });
  useFormDraft(`photo-removal-${photoId}`, form);
  const params = { path: { sessionId, photoId } };
  const removePhoto = useMutation({
    mutationFn: (body: { reason: string }) =>
      getResponseData(api.POST("/portal/api/evaluations/{sessionId}/photos/{photoId}/remove", { params, body })),
    onSuccess: onClose,
  });

  return (
    <FormDialog
      title={`Remove the ${title.toLowerCase()} photo?`}
      submitLabel="Remove photo"
      submitTone="danger"
      mutation={removePhoto}
      isDirty={form.isDirty()}
      onSubmit={form.onSubmit((values) => removePhoto.mutate(values))}
      onClose={onClose}
    >
      <Text c="dimmed">
        Do this when a photo shows a person or never arrived. It is deleted for good, and the device won’t be asked for
        it again.
      </Text>
      <ReasonInput data-autofocus {...form.getInputProps("reason")} />
    </FormDialog>
  );
}
