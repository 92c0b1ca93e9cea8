import { createRoute, z } from "@hono/zod-openapi";
import type { Transaction } from "../../db/database.ts";
import { passwordLinks } from "../../db/schema/staff.ts";
import { runTransaction } from "../../db/transaction.ts";
import type { AppDependencies } from "../../dependencies.ts";
import { ROLES } from "../../domain/roles.ts";
import { invitationSchema, staffProfileSchema } from "../../domain/staffSchemas.ts";
import { describeProblems } from "../../http/problem.ts";
import { createRouter, describeJsonBody, describeJsonResponse } from "../../http/router.ts";
import { idSchema } from "../../http/schemas.ts";
import { ACCESS_PROBLEMS, requireRole, type PortalEnv, type PortalRouter } from "../auth/access.ts";
import type { Actor } from "../auth/actor.ts";
import { buildPasswordLinkUrl, type PasswordLink } from "../auth/passwordLinks.ts";
import {
  assertCanAssignProfile,
  canManageProfile,
  canViewMember,
  getManagedMember,
  lockManagingActor,
} from "./permissions.ts";
import { listStaffMembers, STAFF_STATUSES, type StaffMember } from "./queries.ts";
import { deactivateMember, inviteMember, issueMemberLink, reactivateMember, updateMember } from "./service.ts";

const staffMemberSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    email: z.string(),
    role: z.enum(ROLES),
    storeIds: z.array(idSchema),
    status: z.enum(STAFF_STATUSES),
    canManage: z.boolean(),
  })
  .openapi("StaffMember");

const passwordLinkSchema = z
  .object({ userId: idSchema, kind: z.enum(passwordLinks.kind.enumValues), url: z.url(), expiresAt: z.iso.datetime() })
  .openapi("PasswordLink");

const linkResponse = describeJsonResponse(passwordLinkSchema, "A single-use link. It cannot be read again.");
const params = z.object({ userId: idSchema });

const listStaffRoute = createRoute({
  ...requireRole("manager"),
  method: "get",
  path: "/staff",
  operationId: "listStaff",
  summary: "List the staff of the permitted stores",
  responses: {
    200: describeJsonResponse(z.object({ items: z.array(staffMemberSchema) }), "By name."),
    ...ACCESS_PROBLEMS,
  },
});

const inviteRoute = createRoute({
  ...requireRole("manager"),
  method: "post",
  path: "/staff",
  operationId: "inviteStaffMember",
  summary: "Invite a staff member",
  request: { body: describeJsonBody(invitationSchema) },
  responses: { 201: linkResponse, ...ACCESS_PROBLEMS, ...describeProblems("email_taken") },
});

const updateRoute = createRoute({
  ...requireRole("manager"),
  method: "put",
  path: "/staff/{userId}",
  operationId: "updateStaffMember",
  summary: "Change a staff member's name, role and stores",
  request: { params, body: describeJsonBody(staffProfileSchema) },
  responses: { 204: { description: "Saved." }, ...ACCESS_PROBLEMS, ...describeProblems("last_owner") },
});

const issueLinkRoute = createRoute({
  ...requireRole("manager"),
  method: "post",
  path: "/staff/{userId}/password-link",
  operationId: "issuePasswordLink",
  summary: "Replace a staff member's invitation or reset link",
  request: { params },
  responses: { 201: linkResponse, ...ACCESS_PROBLEMS, ...describeProblems("staff_conflict") },
});

const deactivateRoute = createRoute({
  ...requireRole("manager"),
  method: "post",
  path: "/staff/{userId}/deactivate",
  operationId: "deactivateStaffMember",
  summary: "End a staff member's sign-ins, password, links and unused pairing codes",
  request: { params },
  responses: { 204: { description: "Deactivated." }, ...ACCESS_PROBLEMS, ...describeProblems("last_owner") },
});

const reactivateRoute = createRoute({
  ...requireRole("manager"),
  method: "post",
  path: "/staff/{userId}/reactivate",
  operationId: "reactivateStaffMember",
  summary: "Invite a deactivated staff member again",
  request: { params },
  responses: { 200: linkResponse, ...ACCESS_PROBLEMS, ...describeProblems("staff_conflict") },
});

export function createStaffRouter({ config, database, clock }: AppDependencies): PortalRouter {
  const router = createRouter<PortalEnv>();

  function serializeLink(link: PasswordLink) {
    const { userId, kind, expiresAt } = link;
    return { userId, kind, expiresAt, url: buildPasswordLinkUrl(config.publicUrl, link) };
  }

  function changeMember<Result>(
    requestActor: Actor,
    userId: string,
    operation: (transaction: Transaction, actor: Actor, member: StaffMember, now: Date) => Promise<Result>,
  ): Promise<Result> {
    const now = clock.getCurrentTime();
    return runTransaction(database, async (transaction) => {
      const actor = await lockManagingActor(transaction, requestActor);
      return operation(transaction, actor, await getManagedMember(transaction, actor, userId, now), now);
    });
  }

  router.openapi(listStaffRoute, async (context) => {
    const { actor } = context.var;
    const members = await listStaffMembers(database, actor.organizationId, clock.getCurrentTime());
    const items = members
      .filter((member) => canViewMember(actor, member))
      .map((member) => ({ ...member, canManage: canManageProfile(actor, member) }));
    return context.json({ items }, 200);
  });

  router.openapi(inviteRoute, async (context) => {
    const invitation = context.req.valid("json");
    const link = await runTransaction(database, async (transaction) => {
      const actor = await lockManagingActor(transaction, context.var.actor);
      assertCanAssignProfile(actor, invitation);
      return inviteMember(transaction, actor, invitation, clock.getCurrentTime());
    });
    return context.json(serializeLink(link), 201);
  });

  router.openapi(updateRoute, async (context) => {
    const profile = context.req.valid("json");
    await changeMember(context.var.actor, context.req.valid("param").userId, (transaction, actor, member, now) => {
      assertCanAssignProfile(actor, profile);
      return updateMember(transaction, actor, member, profile, now);
    });
    return context.body(null, 204);
  });

  router.openapi(issueLinkRoute, async (context) => {
    const link = await changeMember(context.var.actor, context.req.valid("param").userId, issueMemberLink);
    return context.json(serializeLink(link), 201);
  });

  router.openapi(deactivateRoute, async (context) => {
    await changeMember(context.var.actor, context.req.valid("param").userId, deactivateMember);
    return context.body(null, 204);
  });

  router.openapi(reactivateRoute, async (context) => {
    const link = await changeMember(context.var.actor, context.req.valid("param").userId, reactivateMember);
    return context.json(serializeLink(link), 200);
  });

  return router;
}
