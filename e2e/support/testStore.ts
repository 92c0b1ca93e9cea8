import type { APIRequestContext } from "@playwright/test";
import type { Role } from "../../server/src/domain/roles";
import type { loadStoredSessions } from "../../server/src/modules/sessions/readSessions";
import type { PairingKind } from "../../src/shared/domain/enums";

export interface StoreOptions {
  name?: string;
  currency?: string;
  timeZone?: string;
}

export interface TestStore {
  organizationId: string;
  storeId: string;
  name: string;
  issuePairingCode(options?: { kind?: PairingKind; isExpired?: boolean }): Promise<string>;
  revokePairings(): Promise<void>;
  createStaffMember(role: Role): Promise<{ id: string; name: string; email: string; password: string }>;
  /** Returns the store's sessions in MySQL, ordered by record number. */
  listSessions(): ReturnType<typeof loadStoredSessions>;
}

/** Creates an organization with one store through the test server's control routes. */
export async function createTestStore(request: APIRequestContext, options: StoreOptions = {}): Promise<TestStore> {
  async function sendRequest(method: "GET" | "POST", path: string, data?: object) {
    const response = await request.fetch(`/test/${path}`, {
      method,
      data,
      failOnStatusCode: true,
      // A reused connection can race with the server's keep-alive timeout.
      headers: { Connection: "close" },
    });
    return response.json();
  }

  const { name = "Harbor Street Buyback" } = options;
  const { organizationId, storeId } = await sendRequest("POST", "stores", { ...options, name });
  return {
    organizationId,
    storeId,
    name,
    issuePairingCode: async (codeOptions) =>
      (await sendRequest("POST", "pairing-codes", { ...codeOptions, storeId })).code,
    revokePairings: () => sendRequest("POST", "revoke-pairings", { storeId }),
    createStaffMember: (role) => sendRequest("POST", "staff", { organizationId, role, storeIds: [storeId] }),
    listSessions: () => sendRequest("GET", `stores/${storeId}/sessions`),
  };
}
