import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import type { PairingKind } from "../../src/domain/pairing.ts";
import { issuePairingCode } from "../../src/modules/pairing/codes.ts";
import { redeemResponseSchema, tokenSetSchema } from "../../src/modules/pairing/schemas.ts";
import { sessionPageSchema } from "../../src/modules/sessions/schemas.ts";
import { createTestStore } from "./stores.ts";
import type { RequestOptions, TestApp } from "./testApp.ts";

interface PairingOptions {
  /** Default: a new store in a new organization. */
  storeId?: string;
  deviceId?: string;
  kind?: PairingKind;
}

export async function issueTestCode(testApp: TestApp, { storeId, kind }: PairingOptions = {}) {
  storeId ??= (await createTestStore(testApp)).storeId;
  return (await issuePairingCode(testApp.database, { storeId, kind }, testApp.clock.getCurrentTime())).code;
}

export function redeemCode(
  testApp: TestApp,
  code: string,
  { deviceId = randomUUID(), ...options }: { deviceId?: string } & RequestOptions = {},
) {
  return testApp.sendRequest("POST", "/pairing/redeem", {
    json: { code, technicianName: "Technician 07", deviceId },
    ...options,
  });
}

/** Pairs a device through the API and returns a client that sends its access token. */
export async function pairTestDevice(testApp: TestApp, options: PairingOptions = {}) {
  const deviceId = options.deviceId ?? randomUUID();
  const code = await issueTestCode(testApp, options);
  const redeemResponse = await redeemCode(testApp, code, { deviceId });
  expect(redeemResponse.status).toBe(200);
  const pairing = redeemResponseSchema.parse(await redeemResponse.json());
  let { accessToken } = pairing;

  function sendRequest(method: string, url: string, requestOptions: RequestOptions = {}) {
    const headers = { Authorization: `Bearer ${accessToken}`, ...requestOptions.headers };
    return testApp.sendRequest(method, url, { ...requestOptions, headers });
  }

  return {
    ...pairing,
    code,
    deviceId,
    sendRequest,
    async refreshAccessToken() {
      const response = await testApp.sendRequest("POST", "/auth/refresh", {
        json: { refreshToken: pairing.refreshToken },
      });
      if (response.ok) accessToken = tokenSetSchema.parse(await response.clone().json()).accessToken;
      return response;
    },
    putSession<Document extends { id: string }>(document: Document) {
      return sendRequest("PUT", `/sessions/${document.id}`, { json: document });
    },
    async listSessions(query = "") {
      const page = await (await sendRequest("GET", `/sessions${query}`)).json();
      const parsedPage = sessionPageSchema.parse(page);
      // Parsing normalizes values, which must not hide what the server returned.
      expect(parsedPage).toEqual(page);
      return parsedPage;
    },
    uploadPhoto(sessionId: string, photoId: string, bytes: Uint8Array) {
      const body = new FormData();
      body.set("photoId", photoId);
      body.set("file", new Blob([new Uint8Array(bytes)], { type: "image/jpeg" }), "photo.jpg");
      return sendRequest("POST", `/sessions/${sessionId}/photos`, { body });
    },
  };
}
