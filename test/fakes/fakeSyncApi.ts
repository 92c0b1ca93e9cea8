import { createResponseError } from "../../src/shared/api/apiErrors";
import type { SyncApi } from "../../src/shared/api/syncApi";
import { AppError } from "../../src/shared/domain/appError";
import { createListeners } from "./device/listeners";
import type { FakeServer } from "./fakeServer";

type Operation = keyof FakeServer["routes"];

/** What happens to a request instead of a normal exchange with the server. */
export type Fault =
  /** A response that the server did not process. Without `problemCode` its body is HTML, as from a Wi-Fi sign-in page. */
  | { status: number; problemCode?: string }
  | { delayMs: number }
  | "lost_request"
  /** The server processes the request, and the client times out. */
  | "lost_response";

export function waitForDelay(delayMs: number, signal?: AbortSignal) {
  return new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, delayMs);
    signal?.addEventListener("abort", () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

export function throwIfAborted(signal?: AbortSignal) {
  if (signal?.aborted) throw new AppError("cancelled", "The request was aborted");
}

type SendRequest = <Body>(
  operation: Operation,
  handleRequest: () => Body,
  signal?: AbortSignal,
  sessionId?: string,
) => Promise<Body>;

/** Returns the request methods of a `SyncApi`. `sendRequest` decides whether and when each reaches its route. */
export function bindRoutes({ routes }: FakeServer, sendRequest: SendRequest): Omit<SyncApi, "subscribeToServerTime"> {
  return {
    redeemCode: (request) => sendRequest("redeemCode", () => routes.redeemCode(request)),
    refreshTokens: (refreshToken, signal) =>
      sendRequest("refreshTokens", () => routes.refreshTokens(refreshToken), signal),
    unpairDevice: ({ accessToken, signal }) =>
      sendRequest("unpairDevice", () => routes.unpairDevice(accessToken), signal),
    putSession: ({ accessToken, signal }, document) =>
      sendRequest("putSession", () => routes.putSession(accessToken, document), signal, document.id),
    uploadPhoto: ({ accessToken, signal }, { sessionId, photoId }) =>
      sendRequest("uploadPhoto", () => routes.uploadPhoto(accessToken, sessionId, photoId), signal, sessionId),
    listSessions: ({ accessToken, signal }, query) =>
      sendRequest("listSessions", () => routes.listSessions(accessToken, query), signal),
    downloadPhoto: ({ accessToken, signal }, sessionId, photoId) =>
      sendRequest("downloadPhoto", () => routes.downloadPhoto(accessToken, sessionId, photoId), signal, sessionId),
    checkHealth: (signal) => sendRequest("checkHealth", routes.checkHealth, signal),
  };
}

/** A `SyncApi` on a `FakeServer`, with a network between them that can fail. */
export function createFakeSyncApi(server: FakeServer) {
  const serverTimeListeners = createListeners<(serverTimeMs: number) => void>();
  const requests: { operation: Operation; sessionId?: string }[] = [];
  const nextRequestCallbacks = new Map<Operation, () => unknown>();
  let selectFault: (operation: Operation) => Fault | null = () => null;

  async function sendRequest<Body>(
    operation: Operation,
    handleRequest: () => Body,
    signal?: AbortSignal,
    sessionId?: string,
  ) {
    throwIfAborted(signal);
    requests.push({ operation, sessionId });
    const fault = selectFault(operation);
    const callback = nextRequestCallbacks.get(operation);
    nextRequestCallbacks.delete(operation);
    await callback?.();

    if (fault === "lost_request") throw new AppError("no_response", `The ${operation} request was lost`);
    if (fault === "lost_response") {
      await Promise.allSettled([Promise.resolve().then(handleRequest)]);
      throw new AppError("timeout", `The ${operation} response was lost`);
    }
    if (fault !== null && "status" in fault) throw createResponseError(fault.status, fault.problemCode ?? null);
    if (fault !== null) await waitForDelay(fault.delayMs, signal);
    throwIfAborted(signal);
    serverTimeListeners.notifyAll((listener) => listener(Date.now()));
    return handleRequest();
  }

  const syncApi: SyncApi = {
    ...bindRoutes(server, sendRequest),
    subscribeToServerTime: serverTimeListeners.subscribe,
  };

  return {
    ...syncApi,
    /** Every attempted request, in order. */
    requests,
    /** Applies `fault` to every later request, or only to those of `faultyOperation`. Null clears it. */
    setFault(fault: Fault | null, faultyOperation?: Operation) {
      selectFault = (operation) => (faultyOperation === undefined || operation === faultyOperation ? fault : null);
    },
    /** Runs `callback` while the next request of `operation` is in flight. */
    onNextRequest: (operation: Operation, callback: () => unknown) => nextRequestCallbacks.set(operation, callback),
  };
}
