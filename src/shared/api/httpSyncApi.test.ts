import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { inspect } from "node:util";
import { getAdapter, type AxiosAdapter } from "axios";
import { buildSession } from "../../../test/database/testRepositories";
import { createHttpSyncApi } from "./httpSyncApi";
import { buildSessionDocument } from "./sessionDocument";
import type { SyncApi } from "./syncApi";

const CONTEXT = { accessToken: "secret-access-token" };
const DOCUMENT = buildSessionDocument(buildSession());
const SERVER_DATE = "Tue, 02 Mar 2027 16:00:00 GMT";

const REQUESTS = Object.entries<(api: SyncApi) => Promise<unknown>>({
  redeemCode: (api) => api.redeemCode({ code: "K7M4QX", technicianName: "Dana", deviceId: "device-1" }),
  refreshTokens: (api) => api.refreshTokens("refresh-token"),
  unpairDevice: (api) => api.unpairDevice(CONTEXT),
  putSession: (api) => api.putSession(CONTEXT, DOCUMENT),
  uploadPhoto: (api) => api.uploadPhoto(CONTEXT, { sessionId: "a", photoId: "b", file: new Blob(["JPEG"]) }),
  listSessions: (api) => api.listSessions(CONTEXT, {}),
  downloadPhoto: (api) => api.downloadPhoto(CONTEXT, "a", "b"),
  checkHealth: (api) => api.checkHealth(),
});

let handleRequest: RequestListener;
const stubServer = createServer((request, response) =>
  request.resume().on("end", () => handleRequest(request, response)),
);

beforeAll(() => once(stubServer.listen(Number(process.env.TEST_SERVER_PORT ?? 0), "127.0.0.1"), "listening"));
afterAll(() => stubServer.close().closeAllConnections());

function createApi(listener: RequestListener, adapter?: AxiosAdapter) {
  handleRequest = listener;
  // A TCP server's address is never a pipe name.
  const { port } = stubServer.address() as AddressInfo;
  return createHttpSyncApi({ baseUrl: `http://127.0.0.1:${port}`, adapter });
}

function createResponder(status: number, contentType: string, body: string): RequestListener {
  return (_request, response) =>
    response.writeHead(status, { "Content-Type": contentType, Date: SERVER_DATE }).end(body);
}

const createHtmlResponder = (status: number) => createResponder(status, "text/html", "<h1>Sign in to Wi-Fi</h1>");
const createProblemResponder = (status: number, code: string) =>
  createResponder(status, "application/problem+json", JSON.stringify({ status, code, detail: "Lỗi" }));

describe.each(REQUESTS)("%s", (operation, sendRequest) => {
  test.each([200, 403, 511])(
    "takes an HTML page with status %d for neither a success nor a revocation",
    async (status) => {
      await expect(sendRequest(createApi(createHtmlResponder(status)))).rejects.toMatchObject({
        code: "unexpected_response",
      });
    },
  );

  test("refuses JSON of another shape", async () => {
    const api = createApi(createResponder(200, "application/json", '{"success": true}'));
    await expect(sendRequest(api)).rejects.toMatchObject({ code: "unexpected_response" });
  });

  test("recognizes the server's own revocation", async () => {
    await expect(sendRequest(createApi(createProblemResponder(403, "revoked")))).rejects.toMatchObject({
      code: "revoked",
    });
  });

  test("times out when the server never answers", async () => {
    let configuredTimeoutMs: number | undefined;
    const sendWithShortTimeout: AxiosAdapter = (config) => {
      configuredTimeoutMs = config.timeout;
      return getAdapter("http")({ ...config, timeout: 20 });
    };

    await expect(sendRequest(createApi(() => undefined, sendWithShortTimeout))).rejects.toMatchObject({
      code: "timeout",
    });
    expect(configuredTimeoutMs).toBe(operation.endsWith("Photo") ? 90_000 : 15_000);
  });
});

test.each([
  [400, "code_invalid", "code_invalid"],
  [410, "code_expired", "code_invalid"],
  [400, "photo_invalid", "photo_rejected"],
  [400, "validation_failed", "rejected"],
  [401, "unauthorized", "unauthorized"],
  [403, "forbidden", "rejected"],
  [409, "session_conflict", "conflict"],
  [429, "rate_limited", "rate_limited"],
  [503, "database_unavailable", "server_error"],
])("maps %d %s to the error code %s", async (status, problemCode, code) => {
  await expect(
    createApi(createProblemResponder(status, problemCode)).putSession(CONTEXT, DOCUMENT),
  ).rejects.toMatchObject({ code });
});

test("reports a dropped connection without the access token", async () => {
  const request = createApi(({ socket }) => socket.destroy()).putSession(CONTEXT, DOCUMENT);

  await expect(request).rejects.toMatchObject({ code: "no_response" });
  expect(await request.catch((error) => inspect(error, { depth: null }))).not.toContain(CONTEXT.accessToken);
});

test("aborts a request in flight", async () => {
  const controller = new AbortController();
  const request = createApi(() => controller.abort()).putSession({ ...CONTEXT, signal: controller.signal }, DOCUMENT);
  await expect(request).rejects.toMatchObject({ code: "cancelled" });
});

test.each([
  ["reports the Date header of a success", createResponder(200, "application/json", '{"status":"ok"}'), 1],
  ["reports the Date header of a problem document", createProblemResponder(500, "internal_error"), 1],
  ["ignores the Date header of a Wi-Fi sign-in page", createHtmlResponder(200), 0],
])("%s", async (_title, responder, callCount) => {
  const api = createApi(responder);
  const listener = jest.fn();
  api.subscribeToServerTime(listener);

  await Promise.allSettled([api.checkHealth()]);

  expect(listener.mock.calls).toEqual(Array(callCount).fill([Date.parse(SERVER_DATE)]));
});
