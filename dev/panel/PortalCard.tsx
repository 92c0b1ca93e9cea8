import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { apiUrl } from "../apiUrl";
import { Card } from "./controls";
import { listTestLogins } from "./devApi";
import { RequestError } from "./RequestError";

export function PortalCard(): ReactElement {
  const loginsQuery = useQuery({ queryKey: ["testLogins"], queryFn: listTestLogins });
  return (
    <Card title="Portal" icon="storefront">
      {loginsQuery.isPending && <p>Loading the test logins…</p>}
      <RequestError error={loginsQuery.error} />
      {loginsQuery.data?.map(({ role, email, password }) => (
        <div key={email} className="row login">
          <span>{role}</span>
          <div>
            <code>{email}</code>
            <code>{password}</code>
          </div>
        </div>
      ))}
      {apiUrl && (
        <div className="actions">
          <a className="button tonal" href={`${apiUrl}/portal`} target="_blank" rel="noreferrer">
            Open the portal
          </a>
        </div>
      )}
    </Card>
  );
}
