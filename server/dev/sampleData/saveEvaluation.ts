import { randomUUID } from "node:crypto";
import { addMilliseconds, DAY_MS, MINUTE_MS } from "../../src/clock.ts";
import { pairings } from "../../src/db/schema/pairings.ts";
import type { AppDependencies } from "../../src/dependencies.ts";
import { addComment } from "../../src/modules/annotations/comments.ts";
import { recordOutcome } from "../../src/modules/annotations/outcomes.ts";
import { correctSerial } from "../../src/modules/annotations/serialCorrections.ts";
import type { Actor } from "../../src/modules/auth/actor.ts";
import type { AuthenticatedPairing } from "../../src/modules/pairing/authentication.ts";
import { endPairing, getPairingExpiry } from "../../src/modules/pairing/lifecycle.ts";
import { savePhoto } from "../../src/modules/photos/service.ts";
import { assertDocumentRules } from "../../src/modules/sessions/rules.ts";
import { createSessionSaver } from "../../src/modules/sessions/saveSession.ts";
import type { SessionDocument } from "../../src/modules/sessions/schemas.ts";
import type { SampleEvaluation } from "./history.ts";
import { renderSamplePhoto } from "./photos.ts";

/** Older evaluations have no photos, because image processing would dominate the first start. */
const MAX_PHOTO_AGE_MS = 2 * DAY_MS;

/** Inserts the row without redeeming a code, since a sample device needs no tokens. */
async function insertPairing(
  { database }: AppDependencies,
  actor: Actor,
  { storeId, deviceId, technicianName, currency, startedAt, updatedAt }: SessionDocument,
): Promise<AuthenticatedPairing> {
  const kind = "customer_device";
  const pairedAt = addMilliseconds(new Date(startedAt), -MINUTE_MS);
  const pairing = { id: randomUUID(), storeId, deviceId, kind, technicianName, firstPairedAt: pairedAt } as const;
  await database.insert(pairings).values({
    ...pairing,
    pairedAt,
    issuedByUserId: actor.id,
    lastContactAt: new Date(updatedAt),
    expiresAt: getPairingExpiry(kind, pairedAt),
  });
  return { ...pairing, currency, organizationId: actor.organizationId };
}

/** Replays `evaluation` through the production services, as `actor` and at the time of its last update. */
export async function saveEvaluation(
  dependencies: AppDependencies,
  actor: Actor,
  evaluation: SampleEvaluation,
): Promise<void> {
  const { database, clock } = dependencies;
  const { outcome, comment, correctedSerial, isRearPhotoMissing } = evaluation;
  const time = new Date(evaluation.document.updatedAt);
  const hasPhotos = isRearPhotoMissing || time > addMilliseconds(clock.getCurrentTime(), -MAX_PHOTO_AGE_MS);
  const document = hasPhotos ? evaluation.document : { ...evaluation.document, photos: [] };
  const sessionId = document.id;

  const pairing = await insertPairing(dependencies, actor, document);
  assertDocumentRules(document, sessionId, pairing);
  const saveSession = createSessionSaver(database);
  await saveSession({ document, pairing, receivedAt: time });

  const pastDependencies = { ...dependencies, clock: { getCurrentTime: () => time } };
  for (const { id, lens } of document.photos) {
    if (lens === "rear" && isRearPhotoMissing) continue;
    await savePhoto(pastDependencies, { pairing, sessionId, photoId: id }, await renderSamplePhoto(lens));
  }

  const request = { actor, sessionId, now: time };
  if (outcome) await recordOutcome(database, request, outcome);
  if (comment) await addComment(database, request, comment);
  if (correctedSerial) {
    await correctSerial(database, request, {
      field: "serial",
      serial: correctedSerial,
      reason: "Read from the SIM tray.",
    });
  }
  const isStillPaired = isRearPhotoMissing || (!outcome && document.status !== "cancelled");
  if (!isStillPaired) await endPairing(database, pairing.id, "unpaired", time);
}
