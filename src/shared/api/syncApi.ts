import type { UploadPart } from "../device/photoStorage";
import type { Unsubscribe } from "../domain/subscription";
import type { components } from "./schema.generated";

type Schemas = components["schemas"];

export type RedeemRequest = Schemas["RedeemRequest"];
export type RedeemResponse = Schemas["RedeemResponse"];
export type TokenSet = Schemas["TokenSet"];
export type SessionDocument = Schemas["SessionDocument"];
export type SessionReceipt = Schemas["SessionReceipt"];
export type StoredSession = Schemas["StoredSession"];
export type SessionPage = Schemas["SessionPage"];
export type PhotoReceipt = Schemas["PhotoReceipt"];
export type ProblemCode = Schemas["Problem"]["code"];

export interface RequestContext {
  accessToken: string;
  signal?: AbortSignal;
}

interface PhotoUpload {
  sessionId: string;
  photoId: string;
  file: UploadPart;
  /** Receives the sent share of the request body, from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Returns the path that downloads a photo, which is the `remotePath` of its receipt. */
export function buildRemotePhotoPath(sessionId: string, photoId: string): string {
  return `/sessions/${sessionId}/photos/${photoId}`;
}

/** The server's device API. Every method rejects with an `AppError`. */
export interface SyncApi {
  redeemCode(request: RedeemRequest): Promise<RedeemResponse>;
  refreshTokens(refreshToken: string, signal?: AbortSignal): Promise<TokenSet>;
  unpairDevice(context: RequestContext): Promise<void>;
  putSession(context: RequestContext, document: SessionDocument): Promise<SessionReceipt>;
  uploadPhoto(context: RequestContext, upload: PhotoUpload): Promise<PhotoReceipt>;
  listSessions(context: RequestContext, query: { cursor?: string; limit?: number }): Promise<SessionPage>;
  /** Returns a data URI, so that the photo is never written to the device. */
  downloadPhoto(context: RequestContext, sessionId: string, photoId: string): Promise<string>;
  /** Needs no tokens, so it also provides the server's time to a revoked device. */
  checkHealth(signal?: AbortSignal): Promise<void>;
  /** Calls `listener` with the server's clock, in epoch milliseconds, on each response from the server. */
  subscribeToServerTime(listener: (serverTimeMs: number) => void): Unsubscribe;
}
