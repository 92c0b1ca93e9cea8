import { z } from "zod";
import { ROLES } from "./roles.ts";
import { normalizeText } from "./text.ts";
import { createTrimmedTextSchema } from "./textSchema.ts";

// The API and the portal's forms share these schemas, so their messages are user-facing text.

export const MIN_PASSWORD_LENGTH = 12;
const MAX_PASSWORD_LENGTH = 128;

const emailSchema = z
  .string()
  .overwrite(normalizeText)
  .trim()
  .toLowerCase()
  .max(254, "Use 254 characters or fewer.")
  .regex(z.regexes.email, "Enter an email address, such as name@example.com.");

const nameSchema = createTrimmedTextSchema(60, "Enter a name.");

const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`);

const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema.min(1, "Enter your password.") });

export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema.min(1, "Enter your current password."),
  newPassword: newPasswordSchema,
});

/** `name` applies to an invitation only. */
export const passwordSetupSchema = z.object({ name: nameSchema.optional(), password: newPasswordSchema });

/** An owner has access to every store, so an owner's `storeIds` is ignored. */
export const staffProfileSchema = z
  .object({ name: nameSchema, role: z.enum(ROLES), storeIds: z.array(z.uuid()).max(1000) })
  .refine(({ role, storeIds }) => role === "owner" || storeIds.length > 0, {
    path: ["storeIds"],
    message: "Choose at least one store.",
  });

export const invitationSchema = staffProfileSchema.safeExtend({ email: emailSchema });

export type StaffProfile = z.infer<typeof staffProfileSchema>;
export type Invitation = z.infer<typeof invitationSchema>;
