import { createResponseError } from "../../src/shared/api/apiErrors";
import type { SyncApi } from "../../src/shared/api/syncApi";
import { AppError, getErrorCode } from "../../src/shared/domain/appError";
import { createListeners } from "../fakes/device/listeners";
import type { FakeServer } from "../fakes/fakeServer";
import { bindRoutes, throwIfAborted, waitForDelay } from "../fakes/fakeSyncApi";
import type { EventQueue } from "./eventQueue";

const SLOW_TRANSFER_MS = 5_000;

const ERROR_RESPONSES = {
  status_401: createResponseError(401, "unauthorized"),
  status_403: createResponseError(403, "forbidden"),
  status_429: createResponseError(429, "rate_limited"),
  status_500: createResponseError(500, "internal_error"),
  html_200: createResponseError(200, null),
  html_403: createResponseError(403, null),
  lost_request: new AppError("no_response", "The request was lost"),
};

export const NETWORK_FAULTS = [
  "status_401",
  "status_403",
  "status_429",
  "status_500",
  "html_200",
  "html_403",
  "lost_request",
  "lost_response",
  "slow_request",
  "slow_response",
  "duplicated_request",
  "late_request",
] as const;

type NetworkFault = (typeof NETWORK_FAULTS)[number];

function isErrorResponse(fault: NetworkFault | null): fault is keyof typeof ERROR_RESPONSES {
  return fault !== null && fault in ERROR_RESPONSES;
}

/** Calls `onDelivery` whenever a request reaches `server`. */
export function createFaultyNetwork(server: FakeServer, queue: EventQueue, onDelivery: () => void) {
  let remainingFaults: (NetworkFault | null)[] = [];
  /** Requests that reach the server after their sender has stopped waiting. */
  const lateRequests = new Set<() => Promise<unknown>>();
  /** The server's refusals of a document as conflicting, or as belonging to another store. */
  const documentRefusals: unknown[] = [];

  async function waitForTransfer(isSlow: boolean, signal?: AbortSignal) {
    if (isSlow && !signal?.aborted) await waitForDelay(SLOW_TRANSFER_MS, signal);
    await queue.enqueueEvent(async () => undefined);
    throwIfAborted(signal);
  }

  async function exchangeRequest<Body>(
    operation: string,
    handleRequest: () => Body,
    onResponse: () => void,
    signal?: AbortSignal,
  ) {
    async function deliverRequest() {
      onDelivery();
      try {
        return handleRequest();
      } catch (error) {
        if (operation === "putSession" && ["conflict", "rejected"].includes(getErrorCode(error))) {
          documentRefusals.push(error);
        }
        throw error;
      }
    }

    const fault = remainingFaults.shift() ?? null;
    // An abort or a crash during the transfer leaves the request in this set.
    lateRequests.add(deliverRequest);
    await waitForTransfer(fault === "slow_request", signal);
    if (fault === "late_request") throw new AppError("timeout", "The request is delayed past the timeout");
    if (fault !== "duplicated_request") lateRequests.delete(deliverRequest);
    if (isErrorResponse(fault)) throw ERROR_RESPONSES[fault];

    const response = deliverRequest();
    await Promise.allSettled([response]);
    await waitForTransfer(fault === "slow_response", signal);
    if (fault === "lost_response") throw new AppError("timeout", "The response was lost");
    onResponse();
    return response;
  }

  return {
    documentRefusals,

    createSyncApi(): SyncApi {
      const { subscribe, notifyAll } = createListeners<(serverTimeMs: number) => void>();
      const reportServerTime = () => notifyAll((listener) => listener(Date.now()));
      return {
        ...bindRoutes(server, (operation, handleRequest, signal) =>
          exchangeRequest(operation, handleRequest, reportServerTime, signal),
        ),
        subscribeToServerTime: subscribe,
      };
    },

    /** Delivers them newest first. */
    async deliverLateRequests() {
      const requests = [...lateRequests].reverse();
      lateRequests.clear();
      await Promise.allSettled(requests.map((deliverRequest) => deliverRequest()));
    },

    /** Each later request takes the next entry. Null, or the end of the list, is a normal exchange. */
    setFaults(faults: (NetworkFault | null)[]) {
      remainingFaults = [...faults];
    },
  };
}
