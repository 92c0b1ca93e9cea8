import { createRoute, z } from "@hono/zod-openapi";
import { runTransaction } from "../../db/transaction.ts";
import type { AppDependencies } from "../../dependencies.ts";
import { storeNameSchema } from "../../domain/storeSchemas.ts";
import { describeProblems } from "../../http/problem.ts";
import { createRouter, describeJsonBody, describeJsonResponse } from "../../http/router.ts";
import { idSchema } from "../../http/schemas.ts";
import { ACCESS_PROBLEMS, requireRole, type PortalEnv, type PortalRouter } from "../auth/access.ts";
import { getPermittedStore } from "../auth/actor.ts";
import { currencySchema, timeZoneSchema } from "../organizations/schemas.ts";
import { addStore, isCurrencyLocked, updateStore } from "./service.ts";

const storeSettingsSchema = z.object({ name: storeNameSchema, currency: currencySchema, timeZone: timeZoneSchema });

const storeDetailsSchema = storeSettingsSchema
  .extend({ id: idSchema, currencyExponent: z.int(), isCurrencyLocked: z.boolean() })
  .openapi("StoreDetails");

const listStoresRoute = createRoute({
  ...requireRole("manager"),
  method: "get",
  path: "/stores",
  operationId: "listStores",
  summary: "List the settings of the permitted stores",
  responses: {
    200: describeJsonResponse(z.object({ items: z.array(storeDetailsSchema) }), "Oldest first."),
    ...ACCESS_PROBLEMS,
  },
});

const addStoreRoute = createRoute({
  ...requireRole("owner"),
  method: "post",
  path: "/stores",
  operationId: "addStore",
  summary: "Add a store",
  request: { body: describeJsonBody(storeSettingsSchema) },
  responses: {
    201: describeJsonResponse(z.object({ id: idSchema }), "The new store."),
    ...ACCESS_PROBLEMS,
    ...describeProblems("store_name_taken"),
  },
});

const updateStoreRoute = createRoute({
  ...requireRole("manager"),
  method: "put",
  path: "/stores/{storeId}",
  operationId: "updateStore",
  summary: "Change a store's settings",
  request: { params: z.object({ storeId: idSchema }), body: describeJsonBody(storeSettingsSchema) },
  responses: {
    204: { description: "Saved." },
    ...ACCESS_PROBLEMS,
    ...describeProblems("currency_locked", "store_name_taken"),
  },
});

export function createStoreRouter({ database, clock }: AppDependencies): PortalRouter {
  const router = createRouter<PortalEnv>();

  router.openapi(listStoresRoute, async (context) => {
    const items = await Promise.all(
      context.var.actor.stores.map(async (store) => ({
        ...store,
        isCurrencyLocked: await isCurrencyLocked(database, store.id),
      })),
    );
    return context.json({ items }, 200);
  });

  router.openapi(addStoreRoute, async (context) => {
    const id = await runTransaction(database, (transaction) =>
      addStore(transaction, context.var.actor, context.req.valid("json"), clock.getCurrentTime()),
    );
    return context.json({ id }, 201);
  });

  router.openapi(updateStoreRoute, async (context) => {
    const { actor } = context.var;
    const store = getPermittedStore(actor, context.req.valid("param").storeId);
    await runTransaction(database, (transaction) =>
      updateStore(transaction, actor, store.id, context.req.valid("json"), clock.getCurrentTime()),
    );
    return context.body(null, 204);
  });

  return router;
}
