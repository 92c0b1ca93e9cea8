import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { api, getResponseData, type Schemas } from "../../api/client.ts";
import { ConfirmDialog } from "../../components/ConfirmDialog.tsx";

export function DeactivateDialog({
  member,
  onClose,
}: {
  member: Schemas["StaffMember"];
  onClose: () => void;
}): ReactNode {
  const deactivateMember = useMutation({
    mutationFn: () =>
      getResponseData(api.POST("/portal/api/staff/{userId}/deactivate", { params: { path: { userId: member.id } } })),
    onSuccess: onClose,
  });
  return (
    <ConfirmDialog
      title={`Deactivate ${member.name}?`}
      submitLabel="Deactivate"
      mutation={deactivateMember}
      onSubmit={deactivateMember.mutate}
      onClose={onClose}
    >
      They are signed out at once. Their password stops working, and so do the unused pairing codes and links they
      created. Records keep their name, and you can reactivate them later.
    </ConfirmDialog>
  );
}
