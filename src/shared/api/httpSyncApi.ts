import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";
import { fromByteArray } from "base64-js";
import type { Schema } from "yup";
import { createResponseError, createTransportError } from "./apiErrors";
import {
  healthSchema,
  photoReceiptSchema,
  problemSchema,
  redeemResponseSchema,
  sessionPageSchema,
  sessionReceiptSchema,
  tokenSetSchema,
} from "./responseSchemas";
import { buildRemotePhotoPath, type RequestContext, type SyncApi } from "./syncApi";

const REQUEST_TIMEOUT_MS = 15_000;
const PHOTO_TIMEOUT_MS = 90_000;

interface HttpSyncApiOptions {
  baseUrl: string;
  adapter?: AxiosRequestConfig["adapter"];
}

function buildAuthorizedRequest(
  { accessToken, signal }: RequestContext,
  request: AxiosRequestConfig,
): AxiosRequestConfig {
  return { ...request, signal, headers: { Authorization: `Bearer ${accessToken}` } };
}

/** axios leaves every body of an "arraybuffer" request as bytes, the server's problem documents included. */
function decodeProblemBody(body: ArrayBuffer, headers: AxiosResponse["headers"]): unknown {
  const isProblem = String(headers["content-type"]).startsWith("application/problem+json");
  // Only `status` and `code` are read, and both are ASCII.
  return isProblem ? JSON.parse(String.fromCharCode(...new Uint8Array(body))) : body;
}

export function createHttpSyncApi({ baseUrl, adapter }: HttpSyncApiOptions): SyncApi {
  const serverTimeListeners = new Set<(serverTimeMs: number) => void>();
  const client = axios.create({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  async function sendRequest<Body>(
    request: AxiosRequestConfig,
    isSuccess: (response: AxiosResponse<unknown>) => boolean,
  ): Promise<Body> {
    const response = await client.request<Body>(request).catch((error: unknown) => {
      throw createTransportError(error);
    });
    const body: unknown = response.data;
    const problemCode = problemSchema.isValidSync(body, { strict: true }) ? body.code : null;
    if (problemCode === null && !isSuccess(response)) {
      // Something other than the server answered, so its Date header is ignored too.
      throw createResponseError(response.status, null);
    }
    const serverTimeMs = Date.parse(String(response.headers.date));
    if (!Number.isNaN(serverTimeMs)) {
      serverTimeListeners.forEach((listener) => listener(serverTimeMs));
    }
    if (problemCode !== null) {
      throw createResponseError(response.status, problemCode);
    }
    return response.data;
  }

  function requestJson<Body>(schema: Schema<Body>, request: AxiosRequestConfig): Promise<Body> {
    return sendRequest(request, ({ status, data }) => status === 200 && schema.isValidSync(data, { strict: true }));
  }

  return {
    redeemCode: (data) => requestJson(redeemResponseSchema, { method: "POST", url: "/pairing/redeem", data }),

    refreshTokens: (refreshToken, signal) =>
      requestJson(tokenSetSchema, { method: "POST", url: "/auth/refresh", data: { refreshToken }, signal }),

    async unpairDevice(context) {
      const request = buildAuthorizedRequest(context, { method: "POST", url: "/pairing/unpair" });
      await sendRequest(request, ({ status }) => status === 204);
    },

    putSession(context, data) {
      const request = buildAuthorizedRequest(context, { method: "PUT", url: `/sessions/${data.id}`, data });
      return requestJson(sessionReceiptSchema, request);
    },

    uploadPhoto(context, { sessionId, photoId, file, onProgress }) {
      const data = new FormData();
      data.append("photoId", photoId);
      // React Native's FormData also takes { uri, name, type }, which the DOM types do not declare.
      data.append("file", file as Blob);
      const request = buildAuthorizedRequest(context, {
        method: "POST",
        url: `/sessions/${sessionId}/photos`,
        data,
        timeout: PHOTO_TIMEOUT_MS,
        onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
      });
      return requestJson(photoReceiptSchema, request);
    },

    listSessions: (context, params) =>
      requestJson(sessionPageSchema, buildAuthorizedRequest(context, { url: "/sessions", params })),

    async downloadPhoto(context, sessionId, photoId) {
      const request = buildAuthorizedRequest(context, {
        url: buildRemotePhotoPath(sessionId, photoId),
        responseType: "arraybuffer",
        transformResponse: decodeProblemBody,
        timeout: PHOTO_TIMEOUT_MS,
      });
      const bytes = await sendRequest<ArrayBuffer>(
        request,
        ({ status, headers }) => status === 200 && headers["content-type"] === "image/jpeg",
      );
      return `data:image/jpeg;base64,${fromByteArray(new Uint8Array(bytes))}`;
    },

    async checkHealth(signal) {
      await requestJson(healthSchema, { url: "/health", signal });
    },

    subscribeToServerTime(listener) {
      serverTimeListeners.add(listener);
      return () => serverTimeListeners.delete(listener);
    },
  };
}
