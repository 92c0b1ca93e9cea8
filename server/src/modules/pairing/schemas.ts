import { z } from "@hono/zod-openapi";
import { PAIRING_KINDS } from "../../domain/pairing.ts";
import { createRequiredTextSchema, idSchema } from "../../http/schemas.ts";

export const redeemRequestSchema = z
  .object({
    code: z.string().max(64).openapi({ description: "Case, spaces and hyphens are ignored.", example: "K7M4QX" }),
    technicianName: createRequiredTextSchema(60).trim(),
    deviceId: idSchema,
  })
  .openapi("RedeemRequest");

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1) }).openapi("RefreshRequest");

export const tokenSetSchema = z
  .object({
    accessToken: z.string(),
    refreshToken: z.string(),
    expiresAt: z.iso.datetime().openapi({ description: "When the access token expires." }),
  })
  .openapi("TokenSet");

export const redeemResponseSchema = z
  .object({
    storeId: idSchema,
    storeName: z.string(),
    currency: z.string().openapi({ description: "ISO 4217 code.", example: "USD" }),
    currencyExponent: z.int().openapi({ description: "ISO 4217 exponent.", example: 2 }),
    timeZone: z.string().openapi({ description: "IANA name.", example: "America/Chicago" }),
    pairingKind: z.enum(PAIRING_KINDS),
    ...tokenSetSchema.shape,
  })
  .openapi("RedeemResponse");

export type RedeemRequest = z.infer<typeof redeemRequestSchema>;
export type RedeemResponse = z.infer<typeof redeemResponseSchema>;
export type TokenSet = z.infer<typeof tokenSetSchema>;
