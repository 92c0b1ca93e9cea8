import { randomUUID } from "node:crypto";
import type { APIRequestContext } from "@playwright/test";
import type { SessionDocument } from "../../server/src/modules/sessions/schemas";
import { buildCompletedDocument, createImage } from "../../server/test/support/documents";
import type { TestStore } from "./testStore";

/** Uploads a completed session and its first photo through the device API, and returns the record's portal path. */
export async function uploadEvaluation(
  request: APIRequestContext,
  store: TestStore,
  overrides: Partial<SessionDocument> = {},
): Promise<string> {
  const deviceId = randomUUID();
  const data = { code: await store.issuePairingCode(), technicianName: "Maya Chen", deviceId };
  const pairing = await (await request.post("/pairing/redeem", { data, failOnStatusCode: true })).json();
  const options = { headers: { Authorization: `Bearer ${pairing.accessToken}` }, failOnStatusCode: true };
  const document = buildCompletedDocument({ ...pairing, deviceId }, overrides);
  await request.put(`/sessions/${document.id}`, { ...options, data: document });

  const [photo] = document.photos;
  if (photo) {
    const file = { name: "photo.jpg", mimeType: "image/jpeg", buffer: await createImage().jpeg().toBuffer() };
    await request.post(`/sessions/${document.id}/photos`, { ...options, multipart: { photoId: photo.id, file } });
  }
  return `/portal/evaluations/${document.id}`;
}
