import { Avatar, Button } from "@mantine/core";
import { mdiPlus } from "@mdi/js";
import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { ROLE_LABELS } from "../../../../src/domain/roles.ts";
import type { Schemas } from "../../api/client.ts";
import { CaptionedValue } from "../../components/CaptionedValue.tsx";
import { DataTable, type Column } from "../../components/DataTable.tsx";
import { Icon } from "../../components/Icon.tsx";
import { PageHeader } from "../../components/PageHeader.tsx";
import { QueryState } from "../../components/QueryState.tsx";
import { StatusPill } from "../../components/StatusPill.tsx";
import { SummaryCell } from "../../components/SummaryCell.tsx";
import { useDialogState } from "../../session/drafts.ts";
import { useSession } from "../../session/useSession.ts";
import { LinkDialog, type IssuedLink } from "./LinkDialog.tsx";
import { MemberDialog } from "./MemberDialog.tsx";
import { MemberMenu } from "./MemberMenu.tsx";
import { staffQuery } from "./staffQuery.ts";

type Member = Schemas["StaffMember"];

function describeStores({ role, storeIds }: Member, permittedStores: Schemas["Store"][]): string {
  if (role === "owner") return "All stores";
  const storeNames = permittedStores.filter(({ id }) => storeIds.includes(id)).map(({ name }) => name);
  const otherStoreCount = storeIds.length - storeNames.length;
  return storeNames.join(", ") + (otherStoreCount > 0 ? ` and ${otherStoreCount} more` : "");
}

function sortDeactivatedLast(members: Member[]): Member[] {
  return members.toSorted(
    (first, second) => Number(first.status === "deactivated") - Number(second.status === "deactivated"),
  );
}

export function StaffPage(): ReactNode {
  const { user } = useSession();
  const membersQuery = useQuery({ ...staffQuery, select: sortDeactivatedLast });
  const [isInviting, setIsInviting] = useDialogState("invitation", false);
  const [issuedLink, setIssuedLink] = useState<IssuedLink | null>(null);

  const columns: Column<Member>[] = [
    {
      header: "Name",
      renderCell: ({ id, name, email, status }) => (
        <SummaryCell
          tile={<Avatar name={name} color={status === "active" ? "success" : "neutral"} />}
          title={id === user.id ? `${name} (you)` : name}
          caption={email}
        />
      ),
    },
    {
      header: "Access",
      renderCell: (member) => (
        <CaptionedValue caption={describeStores(member, user.stores)}>{ROLE_LABELS[member.role]}</CaptionedValue>
      ),
    },
    { header: "Status", renderCell: ({ status }) => <StatusPill status={status} /> },
    {
      header: "Actions",
      kind: "actions",
      renderCell: (member) => member.canManage && <MemberMenu member={member} onLinkIssued={setIssuedLink} />,
    },
  ];

  return (
    <>
      <PageHeader
        title="Staff"
        description={
          user.role === "owner"
            ? `Everyone who can sign in to ${user.organizationName}.`
            : "People in your stores. You can change technicians who work only there."
        }
        actions={
          <Button leftSection={<Icon path={mdiPlus} />} onClick={() => setIsInviting(true)}>
            Invite someone
          </Button>
        }
      />
      <QueryState query={membersQuery}>
        {(members) => <DataTable label="Staff" columns={columns} rows={members} />}
      </QueryState>
      {isInviting && <MemberDialog onLinkIssued={setIssuedLink} onClose={() => setIsInviting(false)} />}
      {issuedLink && <LinkDialog link={issuedLink} onClose={() => setIssuedLink(null)} />}
    </>
  );
}
