import { Checkbox, Radio, Stack, TextInput } from "@mantine/core";
import { schemaResolver, useForm } from "@mantine/form";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ROLE_LABELS, ROLES, type Role } from "../../../../src/domain/roles.ts";
import { invitationSchema, type Invitation } from "../../../../src/domain/staffSchemas.ts";
import { api, getResponseData, hasErrorCode, type Schemas } from "../../api/client.ts";
import { getErrorMessage } from "../../api/errorMessages.ts";
import { FormDialog } from "../../components/FormDialog.tsx";
import { useFormDraft } from "../../session/drafts.ts";
import { useSession } from "../../session/useSession.ts";
import type { IssuedLink } from "./LinkDialog.tsx";

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  technician: "Uses the Counter and today’s evaluations.",
  manager: "Does everything in their stores.",
  owner: "Does everything in every store.",
};

interface MemberDialogProps {
  /** The member to edit. Without it, the dialog invites a new one. */
  member?: Schemas["StaffMember"];
  onLinkIssued: (link: IssuedLink) => void;
  onClose: () => void;
}

export function MemberDialog({ member, onLinkIssued, onClose }: MemberDialogProps): ReactNode {
  const { user, store } = useSession();
  const assignableRoles = ROLES.filter((role) => user.role === "owner" || role === "technician");
  const form = useForm<Invitation>({
    initialValues: member ?? { name: "", email: "", role: "technician", storeIds: [store.id] },
    validate: schemaResolver(invitationSchema, { sync: true }),
  });
  useFormDraft(`member-${member?.id ?? "new"}`, form);
  const saveMember = useMutation({
    mutationFn: async (body: Invitation) => {
      if (!member) return getResponseData(api.POST("/portal/api/staff", { body }));
      await getResponseData(api.PUT("/portal/api/staff/{userId}", { params: { path: { userId: member.id } }, body }));
      return null;
    },
    onSuccess: (link, { name }) => {
      onClose();
      if (link) onLinkIssued({ ...link, recipientName: name.trim() });
    },
    onError: (error) => {
      if (hasErrorCode(error, "email_taken")) form.setFieldError("email", getErrorMessage(error));
    },
  });

  return (
    <FormDialog
      title={member ? `Edit ${member.name}` : "Invite someone"}
      submitLabel={member ? "Save" : "Create invitation"}
      mutation={saveMember}
      fieldErrorCode="email_taken"
      isDirty={form.isDirty()}
      onSubmit={form.onSubmit((values) => saveMember.mutate(values))}
      onClose={onClose}
    >
      <TextInput label="Name" autoComplete="off" data-autofocus {...form.getInputProps("name")} />
      {!member && <TextInput label="Email" type="email" autoComplete="off" {...form.getInputProps("email")} />}
      <Radio.Group label="Role" size="md" {...form.getInputProps("role")}>
        <Stack gap="sm" mt={4}>
          {assignableRoles.map((role) => (
            <Radio key={role} value={role} label={ROLE_LABELS[role]} description={ROLE_DESCRIPTIONS[role]} />
          ))}
        </Stack>
      </Radio.Group>
      {form.values.role !== "owner" && (
        <Checkbox.Group label="Stores" size="md" {...form.getInputProps("storeIds")}>
          <Stack gap="md" my={6}>
            {user.stores.map(({ id, name }) => (
              <Checkbox key={id} value={id} label={name} />
            ))}
          </Stack>
        </Checkbox.Group>
      )}
    </FormDialog>
  );
}
