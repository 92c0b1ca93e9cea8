import { ActionIcon, Menu } from "@mantine/core";
import {
  mdiAccountOffOutline,
  mdiAccountReactivateOutline,
  mdiDotsHorizontal,
  mdiLinkVariant,
  mdiPencilOutline,
} from "@mdi/js";
import { useMutation } from "@tanstack/react-query";
import { useRef, type ReactNode } from "react";
import { api, getResponseData, type Schemas } from "../../api/client.ts";
import { Icon } from "../../components/Icon.tsx";
import { showError } from "../../components/notifications.tsx";
import { useDialogState } from "../../session/drafts.ts";
import { useSession } from "../../session/useSession.ts";
import { DeactivateDialog } from "./DeactivateDialog.tsx";
import type { IssuedLink } from "./LinkDialog.tsx";
import { MemberDialog } from "./MemberDialog.tsx";

interface MemberMenuProps {
  member: Schemas["StaffMember"];
  onLinkIssued: (link: IssuedLink) => void;
}

export function MemberMenu({ member, onLinkIssued }: MemberMenuProps): ReactNode {
  const { user } = useSession();
  const buttonRef = useRef<HTMLButtonElement>(null);
  const [dialogName, setDialogName] = useDialogState<"edit" | "deactivate" | null>(`member-${member.id}`, null);
  const issueLink = useMutation({
    mutationFn: () => {
      const options = { params: { path: { userId: member.id } } };
      return member.status === "deactivated"
        ? getResponseData(api.POST("/portal/api/staff/{userId}/reactivate", options))
        : getResponseData(api.POST("/portal/api/staff/{userId}/password-link", options));
    },
    onSuccess: (link) => onLinkIssued({ ...link, recipientName: member.name }),
    onError: showError,
  });

  function closeDialog(): void {
    setDialogName(null);
    // The menu item that opened the dialog is unmounted and cannot take the focus back.
    buttonRef.current?.focus();
  }

  return (
    <>
      <Menu position="bottom-end">
        <Menu.Target>
          <ActionIcon ref={buttonRef} aria-label={`Actions for ${member.name}`} loading={issueLink.isPending}>
            <Icon path={mdiDotsHorizontal} />
          </ActionIcon>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item leftSection={<Icon path={mdiPencilOutline} />} onClick={() => setDialogName("edit")}>
            Edit
          </Menu.Item>
          {member.status === "deactivated" ? (
            <Menu.Item leftSection={<Icon path={mdiAccountReactivateOutline} />} onClick={() => issueLink.mutate()}>
              Reactivate
            </Menu.Item>
          ) : (
            <>
              {member.id !== user.id && (
                <Menu.Item leftSection={<Icon path={mdiLinkVariant} />} onClick={() => issueLink.mutate()}>
                  {member.status === "active" ? "Create reset link" : "Create new invitation link"}
                </Menu.Item>
              )}
              <Menu.Item
                c="var(--color-danger)"
                leftSection={<Icon path={mdiAccountOffOutline} />}
                onClick={() => setDialogName("deactivate")}
              >
                Deactivate
              </Menu.Item>
            </>
          )}
        </Menu.Dropdown>
      </Menu>
      {dialogName === "edit" && <MemberDialog member={member} onLinkIssued={onLinkIssued} onClose={closeDialog} />}
      {dialogName === "deactivate" && <DeactivateDialog member={member} onClose={closeDialog} />}
    </>
  );
}
