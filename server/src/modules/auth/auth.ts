import { drizzleAdapter } from "better-auth/adapters/drizzle";
import { isAPIError } from "better-auth/api";
import { betterAuth } from "better-auth/minimal";
import type { Context } from "hono";
import { authAccounts, authSessions, authVerifications } from "../../db/schema/auth.ts";
import { users } from "../../db/schema/staff.ts";
import type { AppDependencies } from "../../dependencies.ts";
import { ApiError } from "../../http/errors.ts";
import { findPasswordHash } from "./passwords.ts";

/** The better-auth operations in use. Its HTTP handler is not mounted, so no other endpoint of it is reachable. */
export interface Auth {
  signIn(context: Context, credentials: { email: string; password: string }): Promise<void>;
  signOut(context: Context): Promise<void>;
  getSession(context: Context): Promise<{ id: string; userId: string } | undefined>;
}

function forwardCookies(context: Context, headers: Headers): void {
  for (const cookie of headers.getSetCookie()) context.header("Set-Cookie", cookie, { append: true });
}

export function createAuth({ config, database, logger }: AppDependencies): Auth {
  const { api } = betterAuth({
    baseURL: config.publicUrl,
    secret: config.authSecret,
    database: drizzleAdapter(database, {
      provider: "mysql",
      schema: { user: users, session: authSessions, account: authAccounts, verification: authVerifications },
    }),
    emailAndPassword: { enabled: true, disableSignUp: true },
    user: {
      additionalFields: { organizationId: { type: "string", input: false }, role: { type: "string", input: false } },
    },
    advanced: {
      cookiePrefix: "gradebench",
      useSecureCookies: config.publicUrl.startsWith("https:"),
      defaultCookieAttributes: { sameSite: "strict" },
      ipAddress: { disableIpTracking: true },
    },
    // The default logger prints whole errors, and a query error holds its bound parameters.
    logger: {
      level: "error",
      log: (_level, _message, error: unknown) => logger.error({ err: error }, "better-auth failed"),
    },
    telemetry: { enabled: false },
  });

  return {
    async signIn(context, body) {
      const passwordHash = await findPasswordHash(database, body.email);
      const { headers } = await api
        .signInEmail({ body, headers: context.req.raw.headers, returnHeaders: true })
        .catch((error: unknown) => {
          throw isAPIError(error) && error.statusCode < 500 ? new ApiError("credentials_invalid") : error;
        });
      // A password change during the verification has not deleted the new session, so its cookie is withheld.
      if ((await findPasswordHash(database, body.email)) !== passwordHash) throw new ApiError("credentials_invalid");
      forwardCookies(context, headers);
    },
    async signOut(context) {
      const { headers } = await api.signOut({ headers: context.req.raw.headers, returnHeaders: true });
      forwardCookies(context, headers);
    },
    async getSession(context) {
      const { headers, response } = await api.getSession({ headers: context.req.raw.headers, returnHeaders: true });
      forwardCookies(context, headers);
      return response?.session;
    },
  };
}
