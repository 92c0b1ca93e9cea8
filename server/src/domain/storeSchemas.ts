import { createTrimmedTextSchema } from "./textSchema.ts";

export const MAX_STORE_NAME_LENGTH = 100;

export const storeNameSchema = createTrimmedTextSchema(MAX_STORE_NAME_LENGTH, "Enter a name.");
