import { isDeepStrictEqual } from "node:util";
import { createResponseError } from "../../src/shared/api/apiErrors";
import type { RedeemRequest, SessionDocument, StoredSession } from "../../src/shared/api/syncApi";
import { STEP_KEYS, type PairingKind } from "../../src/shared/domain/enums";
import { normalizePairingCode } from "../../src/shared/domain/pairing";

const CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const CODE_LIFETIME_MS = 10 * 60_000;
const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
const DEFAULT_PAGE_SIZE = 50;

const DEFAULT_STORE = {
  storeName: "Harbor Street Buyback",
  currency: "USD",
  currencyExponent: 2,
  timeZone: "America/Chicago",
};

export type FakeStore = typeof DEFAULT_STORE & { storeId: string };
type FakePairing = { store: FakeStore; deviceId: string; hasEnded: boolean };
type FakeCode = { store: FakeStore; pairingKind: PairingKind; expiresAtMs: number; pairing?: FakePairing };

function isValidDocument(document: SessionDocument, { store, deviceId }: FakePairing) {
  const { cancelReason, completedAt, grade, offerAmount, status, steps } = document;
  const hasAllResults = steps.filter(({ result }) => result !== null).length === STEP_KEYS.length;
  return (
    document.storeId === store.storeId &&
    document.deviceId === deviceId &&
    document.currency === store.currency &&
    steps.every(({ result, note }) => result !== "na" || note.trim() !== "") &&
    (status !== "cancelled" || Boolean(cancelReason?.trim())) &&
    (status !== "completed" || (hasAllResults && ![grade, offerAmount, completedAt].includes(null)))
  );
}

/** The state and rules of the device API, in memory. Its clock is `Date.now()`. */
export function createFakeServer() {
  const codes = new Map<string, FakeCode>();
  const accessTokens = new Map<string, { pairing: FakePairing; expiresAtMs: number }>();
  const refreshTokens = new Map<string, FakePairing>();
  const records = new Map<string, { document: SessionDocument; recordNumber: number }>();
  const receivedPhotoIds = new Set<string>();

  function issueTokens(pairing: FakePairing, refreshToken: string = crypto.randomUUID()) {
    const accessToken = crypto.randomUUID();
    const expiresAtMs = Date.now() + ACCESS_TOKEN_LIFETIME_MS;
    accessTokens.set(accessToken, { pairing, expiresAtMs });
    refreshTokens.set(refreshToken, pairing);
    return { accessToken, refreshToken, expiresAt: new Date(expiresAtMs).toISOString() };
  }

  function authenticateToken(accessToken: string) {
    const token = accessTokens.get(accessToken);
    if (token === undefined || token.expiresAtMs <= Date.now()) throw createResponseError(401, "unauthorized");
    if (token.pairing.hasEnded) throw createResponseError(403, "revoked");
    return token.pairing;
  }

  function revokePairings(storeId: string, deviceId?: string) {
    for (const pairing of refreshTokens.values()) {
      if (pairing.store.storeId === storeId && (deviceId === undefined || pairing.deviceId === deviceId)) {
        pairing.hasEnded = true;
      }
    }
  }

  function listStoredSessions(storeId: string): StoredSession[] {
    return [...records.values()]
      .filter(({ document }) => document.storeId === storeId)
      .map(({ document, recordNumber }) => {
        const missingPhotoIds = document.photos.map(({ id }) => id).filter((id) => !receivedPhotoIds.has(id));
        return { ...document, recordNumber, missingPhotoIds };
      });
  }

  function listOwnSessions({ store, deviceId }: FakePairing) {
    return listStoredSessions(store.storeId).filter((session) => session.deviceId === deviceId);
  }

  function getOwnSession(pairing: FakePairing, sessionId: string) {
    const session = listOwnSessions(pairing).find(({ id }) => id === sessionId);
    if (session === undefined) throw createResponseError(404, "not_found");
    return session;
  }

  function saveDocument(pairing: FakePairing, document: SessionDocument) {
    const record = records.get(document.id);
    if (record === undefined) {
      records.set(document.id, { document, recordNumber: listStoredSessions(document.storeId).length + 1 });
      return;
    }
    const { revision, status } = getOwnSession(pairing, document.id);
    if (document.revision < revision || isDeepStrictEqual(document, record.document)) return;
    if (document.revision === revision || status !== "in_progress") throw createResponseError(409, "session_conflict");
    for (const { id } of record.document.photos) {
      if (!document.photos.some((photo) => photo.id === id)) receivedPhotoIds.delete(id);
    }
    record.document = document;
  }

  const routes = {
    checkHealth: () => undefined,

    redeemCode({ code: codeText, deviceId }: RedeemRequest) {
      const code = codes.get(normalizePairingCode(codeText));
      if (code === undefined) throw createResponseError(400, "code_invalid");
      const isUsed = code.pairing !== undefined && (code.pairing.deviceId !== deviceId || code.pairing.hasEnded);
      if (isUsed || code.expiresAtMs <= Date.now()) throw createResponseError(410, "code_expired");
      if (code.pairing === undefined) {
        revokePairings(code.store.storeId, deviceId);
        code.pairing = { store: code.store, deviceId, hasEnded: false };
      }
      return { ...code.store, pairingKind: code.pairingKind, ...issueTokens(code.pairing) };
    },

    refreshTokens(refreshToken: string) {
      const pairing = refreshTokens.get(refreshToken);
      if (pairing === undefined || pairing.hasEnded) throw createResponseError(403, "revoked");
      return issueTokens(pairing, refreshToken);
    },

    unpairDevice(accessToken: string) {
      authenticateToken(accessToken).hasEnded = true;
    },

    putSession(accessToken: string, document: SessionDocument) {
      const pairing = authenticateToken(accessToken);
      if (!isValidDocument(document, pairing)) throw createResponseError(400, "validation_failed");
      saveDocument(pairing, JSON.parse(JSON.stringify(document)));
      const { id, revision, recordNumber, missingPhotoIds } = getOwnSession(pairing, document.id);
      return { id, revision, recordNumber, missingPhotoIds };
    },

    uploadPhoto(accessToken: string, sessionId: string, photoId: string) {
      const { photos } = getOwnSession(authenticateToken(accessToken), sessionId);
      if (!photos.some(({ id }) => id === photoId)) throw createResponseError(409, "photo_not_declared");
      receivedPhotoIds.add(photoId);
      return { id: photoId, remotePath: `/sessions/${sessionId}/photos/${photoId}` };
    },

    listSessions(accessToken: string, { cursor, limit = DEFAULT_PAGE_SIZE }: { cursor?: string; limit?: number }) {
      const sessions = listOwnSessions(authenticateToken(accessToken))
        .filter(({ recordNumber }) => cursor === undefined || recordNumber < Number(cursor))
        .reverse();
      const items = sessions.slice(0, limit);
      return { items, nextCursor: sessions.length > limit ? String(items.at(-1)?.recordNumber) : null };
    },

    downloadPhoto(accessToken: string, sessionId: string, photoId: string) {
      const { photos } = getOwnSession(authenticateToken(accessToken), sessionId);
      if (!photos.some(({ id }) => id === photoId) || !receivedPhotoIds.has(photoId)) {
        throw createResponseError(404, "not_found");
      }
      return `data:image/jpeg;base64,${btoa(photoId)}`;
    },
  };

  return {
    routes,
    revokePairings,
    /** Returns the store's sessions, oldest first. */
    listStoredSessions,
    createStore: (values: Partial<FakeStore> = {}) => ({ ...DEFAULT_STORE, storeId: crypto.randomUUID(), ...values }),
    expireAccessTokens: () => accessTokens.forEach((token) => (token.expiresAtMs = 0)),
    issueCode(
      store: Partial<FakeStore> & { storeId: string },
      options: { pairingKind?: PairingKind; isExpired?: boolean } = {},
    ) {
      const { pairingKind = "customer_device", isExpired = false } = options;
      const digits = codes.size.toString(CODE_ALPHABET.length).padStart(6, "0");
      const code = Array.from(digits, (digit) => CODE_ALPHABET[parseInt(digit, CODE_ALPHABET.length)]).join("");
      codes.set(code, {
        store: { ...DEFAULT_STORE, ...store },
        pairingKind,
        expiresAtMs: isExpired ? 0 : Date.now() + CODE_LIFETIME_MS,
      });
      return code;
    },
  };
}

export type FakeServer = ReturnType<typeof createFakeServer>;
