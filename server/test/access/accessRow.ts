import type { Role } from "../../src/domain/roles.ts";
import type { TestPortal, TestStaff } from "../support/staff.ts";

interface AccessRequest {
  /** Relative to /portal/api. Default: the path of `route`. */
  path?: string;
  json?: unknown;
  /** Text of the store's data. Permitted callers must receive it, and no other caller may. */
  privateText?: string;
}

export interface AccessRow {
  /** As registered under /portal/api, such as "POST /pairings/:pairingId/revoke". */
  route: string;
  minimumRole: Role | "public";
  /**
   * The outcome for a sufficient role of another store or organization: "not_found" (default) when the request
   * names a resource, "success" when the route serves the caller's own scope.
   */
  foreignOutcome?: "not_found" | "success";
  /** Creates fresh data in `portal.storeId` and returns a valid request for it. Runs once for each caller. */
  prepareRequest?: (portal: TestPortal, caller: TestStaff | undefined) => AccessRequest | Promise<AccessRequest>;
}
