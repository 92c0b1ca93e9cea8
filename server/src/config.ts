import path from "node:path";
import { z } from "zod";
import { OperatorError } from "./operatorError.ts";

export interface Config {
  databaseUrl: string;
  photoDirectory: string;
  authSecret: string;
  /** An origin, without a trailing slash. */
  publicUrl: string;
  host: string;
  port: number;
  trustedProxyCount: number;
  iosInstallUrl: string | null;
  androidInstallUrl: string | null;
  corsOrigins: string[];
}

type Environment = Record<string, string | undefined>;

const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|\[::1\])$/;

function isDatabaseUrl(value: string): boolean {
  const url = URL.parse(value);
  return url?.protocol === "mysql:" && url.hostname !== "" && url.pathname.length > 1;
}

function isOrigin(value: string): boolean {
  const url = URL.parse(value);
  return url !== null && ["http:", "https:"].includes(url.protocol) && url.href === `${url.origin}/`;
}

export function hasLoopbackHost(url: string): boolean {
  return LOOPBACK_HOSTNAME.test(new URL(url).hostname);
}

function isSecureOrigin(origin: string): boolean {
  return origin.startsWith("https:") || hasLoopbackHost(origin);
}

function createIntegerSchema(maximum: number) {
  const message = `must be an integer from 0 to ${maximum}`;
  return z.coerce.number(message).int(message).min(0, message).max(maximum, message);
}

const requiredSchema = z.string("is required");
const originSchema = requiredSchema
  .refine(isOrigin, "must be an origin without a path, such as https://gradebench.example.com")
  .transform((value) => new URL(value).origin);
const installUrlSchema = z.url({ protocol: /^https$/, error: "must be an https:// URL" }).optional();

const settingsSchema = z.object({
  DATABASE_URL: requiredSchema.refine(isDatabaseUrl, "must have the form mysql://user:password@host:3306/database"),
  PHOTO_DIRECTORY: requiredSchema,
  AUTH_SECRET: requiredSchema.min(32, "must have at least 32 characters"),
  PUBLIC_URL: originSchema.refine(isSecureOrigin, "must use https:// unless its host is a loopback address"),
  HOST: z.string().default("127.0.0.1"),
  PORT: createIntegerSchema(65_535).default(3000),
  TRUSTED_PROXY_COUNT: createIntegerSchema(10).default(0),
  IOS_INSTALL_URL: installUrlSchema,
  ANDROID_INSTALL_URL: installUrlSchema,
  CORS_ORIGINS: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(originSchema))
    .default([]),
});

function parseSettings<Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings {
  // `NAME=` in an environment file means "not set".
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    const causes = result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`);
    throw new OperatorError(`Invalid settings: ${causes.join("; ")}.`);
  }
  return result.data;
}

/** Validates every setting. Throws an OperatorError that names the invalid settings, never their values. */
export function loadConfig(environment: Environment): Config {
  const settings = parseSettings(settingsSchema, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    photoDirectory: path.resolve(settings.PHOTO_DIRECTORY),
    authSecret: settings.AUTH_SECRET,
    publicUrl: settings.PUBLIC_URL,
    host: settings.HOST,
    port: settings.PORT,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    iosInstallUrl: settings.IOS_INSTALL_URL ?? null,
    androidInstallUrl: settings.ANDROID_INSTALL_URL ?? null,
    corsOrigins: settings.CORS_ORIGINS,
  };
}

/** Validates only DATABASE_URL, for commands that need no other setting. */
export function loadDatabaseUrl(environment: Environment): string {
  return parseSettings(settingsSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

/** Validates only PUBLIC_URL, for commands that print a link. */
export function loadPublicUrl(environment: Environment): string {
  return parseSettings(settingsSchema.pick({ PUBLIC_URL: true }), environment).PUBLIC_URL;
}
