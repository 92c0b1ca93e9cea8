import { expect, test } from "vitest";
import { loadConfig } from "./config.ts";

const REQUIRED_SETTINGS = {
  DATABASE_URL: "mysql://gradebench@db.example.com/gradebench",
  PHOTO_DIRECTORY: "/srv/photos",
  AUTH_SECRET: "s".repeat(32),
  PUBLIC_URL: "https://gradebench.example.com/",
};

test("defaults to loopback, no trusted proxy and no CORS", () => {
  expect(loadConfig({ ...REQUIRED_SETTINGS, PORT: "" })).toMatchObject({
    host: "127.0.0.1",
    port: 3000,
    trustedProxyCount: 0,
    corsOrigins: [],
  });
});

test("normalizes origins", () => {
  expect(
    loadConfig({ ...REQUIRED_SETTINGS, CORS_ORIGINS: "http://localhost:8081/, https://A.example.com" }),
  ).toMatchObject({
    publicUrl: "https://gradebench.example.com",
    corsOrigins: ["http://localhost:8081", "https://a.example.com"],
  });
});

test("names every missing setting in one message", () => {
  expect(() => loadConfig({})).toThrow(
    "Invalid settings: DATABASE_URL is required; PHOTO_DIRECTORY is required; AUTH_SECRET is required; PUBLIC_URL is required.",
  );
});

test.for(["http://localhost:3000", "http://127.0.0.1", "http://[::1]:3000"])("accepts PUBLIC_URL %s", (publicUrl) => {
  expect(loadConfig({ ...REQUIRED_SETTINGS, PUBLIC_URL: publicUrl }).publicUrl).toBe(publicUrl);
});

test.for([
  ["DATABASE_URL", "postgres://db.example.com/gradebench"],
  ["DATABASE_URL", "mysql://db.example.com"],
  ["AUTH_SECRET", "short"],
  ["PUBLIC_URL", "gradebench.example.com"],
  ["PUBLIC_URL", "http://gradebench.example.com"],
  ["PUBLIC_URL", "https://example.com/gradebench"],
  ["PORT", "65536"],
  ["TRUSTED_PROXY_COUNT", "true"],
  ["IOS_INSTALL_URL", "App Store"],
  ["CORS_ORIGINS", "*"],
] as const)("refuses %s=%s", ([name, value]) => {
  expect(() => loadConfig({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(`Invalid settings: ${name} must`);
});
