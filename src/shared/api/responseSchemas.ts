import { array, mixed, number, object, string, type Schema } from "yup";
import type { PhotoReceipt, RedeemResponse, SessionPage, SessionReceipt, StoredSession, TokenSet } from "./syncApi";

// A Wi-Fi sign-in page or a proxy can answer any request with 200, so a response counts only when it has these shapes.

export const tokenSetSchema = object({
  accessToken: string().required(),
  refreshToken: string().required(),
  expiresAt: string().required(),
}).required() satisfies Schema<TokenSet>;

export const redeemResponseSchema: Schema<RedeemResponse> = tokenSetSchema.shape({
  storeId: string().required(),
  storeName: string().required(),
  currency: string().required(),
  currencyExponent: number().required(),
  timeZone: string().required(),
  pairingKind: string<RedeemResponse["pairingKind"]>().required(),
});

export const sessionReceiptSchema: Schema<SessionReceipt> = object({
  id: string().required(),
  revision: number().required(),
  recordNumber: number().required(),
  missingPhotoIds: array(string().required()).required(),
}).required();

export const photoReceiptSchema: Schema<PhotoReceipt> = object({
  id: string().required(),
  remotePath: string().required(),
}).required();

export const sessionPageSchema: Schema<SessionPage> = object({
  items: array(mixed<StoredSession>().required()).required(),
  nextCursor: string().defined().nullable(),
}).required();

export const healthSchema = object({ status: string().oneOf(["ok"]).required() }).required();

export const problemSchema = object({ status: number().required(), code: string().required() }).required();
