import { STEP_KEYS, type Lens } from "../src/shared/domain/enums";
import type { NewSessionInput } from "../src/shared/domain/sessionFactory";
import type { Services } from "../src/shared/services/services";

export const CAPTURED_IMAGE = { uri: "file:///cache/capture.jpg", width: 4032, height: 3024 };

interface SessionOptions extends Partial<NewSessionInput> {
  /** This many steps, from the first, are recorded as passed. */
  passedStepCount?: number;
  hasPhotos?: boolean;
}

/** Returns the id of a new session that is in progress. */
export async function createOpenSession(
  { photoService, sessionService }: Services,
  { passedStepCount = 0, hasPhotos = false, ...input }: SessionOptions = {},
) {
  const { id } = await sessionService.createSession({ deviceLabel: "Pixel 8", ...input });
  for (const stepKey of STEP_KEYS.slice(0, passedStepCount)) {
    await sessionService.saveStepResult(id, stepKey, { result: "pass" });
  }
  if (hasPhotos) {
    await photoService.savePhoto(id, "front", CAPTURED_IMAGE);
    await photoService.savePhoto(id, "rear", CAPTURED_IMAGE);
  }
  return id;
}

/** Returns the id of a new session with 8 passes, grade B and an offer of 120. */
export async function createCompletedSession(services: Services, options: SessionOptions = {}) {
  const id = await createOpenSession(services, { ...options, passedStepCount: STEP_KEYS.length });
  await services.sessionService.saveGrade(id, "B");
  await services.sessionService.saveDraft(id, { offerText: "120" });
  await services.sessionService.completeSession(id);
  return id;
}

export async function getSession({ sessionService }: Services, sessionId: string) {
  const session = await sessionService.findSession(sessionId);
  if (session === null) throw new Error(`Session ${sessionId} does not exist`);
  return session;
}

export async function getPhoto(services: Services, sessionId: string, lens: Lens) {
  const photo = (await getSession(services, sessionId)).photos.find((candidate) => candidate.lens === lens);
  if (photo === undefined) throw new Error(`Session ${sessionId} has no photo for lens "${lens}"`);
  return photo;
}
