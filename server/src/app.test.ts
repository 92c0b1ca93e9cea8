import { describe, expect, test } from "vitest";
import { pairTestDevice } from "../test/support/devices.ts";
import { expectProblem } from "../test/support/problems.ts";
import { createTestApp } from "../test/support/testApp.ts";
import { createUnmigratedDatabase } from "../test/support/unmigratedDatabase.ts";
import { hashToken } from "./modules/pairing/tokens.ts";

test("answers an unknown path with a problem document", async () => {
  await expectProblem(await createTestApp().sendRequest("GET", "/unknown"), 404, "not_found");
});

test("forbids caching of device responses", async () => {
  const device = await pairTestDevice(createTestApp());

  expect((await device.sendRequest("GET", "/sessions")).headers.get("Cache-Control")).toBe("no-store");
});

describe("logs", () => {
  test("hold one line for each request, with its id and route pattern", async () => {
    const { sendRequest, logLines } = createTestApp();

    const response = await sendRequest("PUT", "/sessions/1?query=text");

    expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
      {
        requestId: response.headers.get("X-Request-Id"),
        method: "PUT",
        route: "/sessions/:id",
        status: 401,
        code: "unauthorized",
      },
    ]);
  });

  test("hold no pairing code or token", async () => {
    const testApp = createTestApp();
    const device = await pairTestDevice(testApp);
    await device.listSessions();
    await device.refreshAccessToken();

    for (const secret of [device.code, device.accessToken, device.refreshToken]) {
      expect(testApp.logLines.join()).not.toContain(secret);
    }
  });

  test("hold a failed query's code but not its parameters", async () => {
    const { sendRequest, logLines } = createTestApp({ DATABASE_URL: await createUnmigratedDatabase() });

    const response = await sendRequest("POST", "/auth/refresh", { json: { refreshToken: "token" } });

    await expectProblem(response, 500, "internal_error");
    expect(logLines.join()).toContain("ER_NO_SUCH_TABLE");
    expect(logLines.join()).not.toContain(hashToken("token"));
  });
});

describe("CORS", () => {
  const origin = "https://preview.example.com";
  const options = { headers: { Origin: origin } };

  test.for([
    ["OPTIONS", 204],
    ["GET", 401],
  ] as const)("allows %s from a listed origin and exposes Date", async ([method, expectedStatus]) => {
    const response = await createTestApp({ CORS_ORIGINS: origin }).sendRequest(method, "/sessions", options);

    expect(response.status).toBe(expectedStatus);
    expect(response.headers.get("Access-Control-Allow-Origin")).toBe(origin);
    expect(response.headers.get("Access-Control-Expose-Headers")).toContain("Date");
  });

  test.for([
    ["by default", "", "/health"],
    ["for an unlisted origin", "https://other.example.com", "/health"],
    ["for the portal", origin, "/portal/api/me"],
  ] as const)("is off %s", async ([, corsOrigins, path]) => {
    const response = await createTestApp({ CORS_ORIGINS: corsOrigins }).sendRequest("GET", path, options);

    expect(response.headers.has("Access-Control-Allow-Origin")).toBe(false);
  });
});
