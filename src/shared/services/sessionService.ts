import { AppError } from "../domain/appError";
import type { ConditionCheckKey, ConditionResult, Grade, StepKey, SubResult, SubResultKey } from "../domain/enums";
import type { DeviceDetailsInput } from "../domain/inputSchemas";
import type { ReadingsByStep, Session, SessionDraft, StepResult } from "../domain/session";
import {
  applyStepInput,
  applySubResult,
  buildCancellationEdit,
  buildCompletionEdit,
  buildConditionEdit,
  buildPhotoRemovalEdit,
  buildReadingsEdit,
  buildStepEdit,
  parseDeviceDetails,
  type StepInput,
} from "../domain/sessionEdits";
import { buildNewSession, type NewSessionInput } from "../domain/sessionFactory";
import { getStep } from "../domain/sessionProgress";
import type { PhotoService } from "./photoService";
import { requireActivePairing, type ServiceContext } from "./serviceContext";

export interface SessionService {
  findSession(sessionId: string): Promise<Session | null>;
  findOpenSession(): Promise<Session | null>;
  createSession(input: NewSessionInput): Promise<Session>;
  saveDeviceDetails(sessionId: string, input: DeviceDetailsInput): Promise<void>;
  saveStepResult(sessionId: string, stepKey: StepKey, input: StepInput): Promise<void>;
  /** A null `subResult` clears the mark. */
  saveSubResult(sessionId: string, stepKey: StepKey, key: SubResultKey, subResult: SubResult | null): Promise<void>;
  /** Merges `readings` into the step's earlier readings. */
  saveReadings<Key extends StepKey>(sessionId: string, stepKey: Key, readings: ReadingsByStep[Key]): Promise<void>;
  /** A null `result` clears the check. */
  saveConditionCheck(sessionId: string, key: ConditionCheckKey, result: ConditionResult | null): Promise<void>;
  saveGrade(sessionId: string, grade: Grade): Promise<void>;
  saveDraft(sessionId: string, draft: Partial<SessionDraft>): Promise<void>;
  /**
   * Completes the session with its saved grade and `offerText`. When the file of a photo that is not yet uploaded has
   * disappeared, it drops that photo and rejects with "photo_missing" instead, so that the technician can retake it.
   */
  completeSession(sessionId: string): Promise<void>;
  cancelSession(sessionId: string, reason: string): Promise<void>;
}

export function createSessionService(context: ServiceContext, photoService: PhotoService): SessionService {
  const { clock, device, pairingRepository, sessionRepository } = context;
  const { editSession, findSession, saveDraft } = sessionRepository;

  function editStep(sessionId: string, stepKey: StepKey, updateStep: (step: StepResult) => StepResult): Promise<void> {
    return editSession(sessionId, (session, timestamp) =>
      buildStepEdit(session, updateStep(getStep(session, stepKey)), timestamp),
    );
  }

  async function listUnrecoverablePhotoIds(sessionId: string): Promise<string[]> {
    const photoIds: string[] = [];
    for (const photo of (await findSession(sessionId))?.photos ?? []) {
      if (photo.remotePath === null && (await photoService.findLocalFile(photo)) === null) {
        photoIds.push(photo.id);
      }
    }
    return photoIds;
  }

  return {
    findSession,
    saveDraft,

    async findOpenSession() {
      const pairing = await pairingRepository.getPairing();
      return pairing === null ? null : sessionRepository.findOpenSession(pairing);
    },

    // Cancellable, so that no session is created between the guards of an unpairing and its deletion.
    createSession: (input) =>
      context.requestScope.runCancellable(async () => {
        const pairing = await requireActivePairing(context);
        const session = buildNewSession(device.systemInfo.generateUuid(), input, pairing, clock.getTimestamp());
        if (session.technicianName !== pairing.technicianName) {
          // A shift change on a store unit: the next session starts with the new name.
          await pairingRepository.updatePairing({ technicianName: session.technicianName });
        }
        await sessionRepository.insertSession(session);
        return session;
      }),

    saveDeviceDetails: (sessionId, input) => editSession(sessionId, () => parseDeviceDetails(input)),

    saveStepResult: (sessionId, stepKey, input) => editStep(sessionId, stepKey, (step) => applyStepInput(step, input)),

    saveSubResult: (sessionId, stepKey, key, subResult) =>
      editStep(sessionId, stepKey, (step) => applySubResult(step, key, subResult)),

    saveReadings: (sessionId, stepKey, readings) =>
      editSession(sessionId, (session, timestamp) => buildReadingsEdit(session, stepKey, readings, timestamp)),

    saveConditionCheck: (sessionId, key, result) =>
      editSession(sessionId, (session) => buildConditionEdit(session, key, result)),

    saveGrade: (sessionId, grade) => editSession(sessionId, () => ({ grade })),

    async completeSession(sessionId) {
      const photoIds = await listUnrecoverablePhotoIds(sessionId);
      if (photoIds.length > 0) {
        await photoService.dropPhotos(sessionId, photoIds);
        throw new AppError(
          "photo_missing",
          `Cannot complete session ${sessionId}: no file for [${photoIds.join(", ")}]`,
        );
      }
      await editSession(sessionId, buildCompletionEdit);
    },

    async cancelSession(sessionId, reason) {
      // A finished record that declares a photo without a file could never sync.
      const photoIds = await listUnrecoverablePhotoIds(sessionId);
      await editSession(sessionId, (session, timestamp) => ({
        ...buildPhotoRemovalEdit(session, photoIds),
        ...buildCancellationEdit(reason, timestamp),
      }));
    },
  };
}
