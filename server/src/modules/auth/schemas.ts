import { z } from "@hono/zod-openapi";
import { idSchema } from "../../http/schemas.ts";

export const storeSchema = z
  .object({ id: idSchema, name: z.string(), currency: z.string(), currencyExponent: z.int(), timeZone: z.string() })
  .openapi("Store");
