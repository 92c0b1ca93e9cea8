import { createRoute, z, type OpenAPIHono } from "@hono/zod-openapi";
import type { AppDependencies } from "../../dependencies.ts";
import { limitBodySize } from "../../http/bodyLimit.ts";
import { ApiError } from "../../http/errors.ts";
import { describeProblems } from "../../http/problem.ts";
import { createRouter, describeJsonResponse, PHOTO_RESPONSE } from "../../http/router.ts";
import { idSchema } from "../../http/schemas.ts";
import { BEARER_ERROR_CODES, BEARER_SECURITY, type DeviceEnv } from "../pairing/authentication.ts";
import { readPhoto, savePhoto } from "./service.ts";

const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const PHOTO_SIZE_DETAIL = "A photo is limited to 10 MB";

const photoUploadSchema = z.object({ photoId: idSchema, file: z.file().openapi({ type: "string", format: "binary" }) });

const photoReceiptSchema = z
  .object({ id: idSchema, remotePath: z.string().openapi({ description: "The path that downloads the photo." }) })
  .openapi("PhotoReceipt");

const uploadPhotoRoute = createRoute({
  method: "post",
  path: "/sessions/{id}/photos",
  operationId: "uploadPhoto",
  summary: "Upload the file of a declared photo",
  tags: ["Device"],
  security: BEARER_SECURITY,
  middleware: limitBodySize(MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES, PHOTO_SIZE_DETAIL),
  request: {
    params: z.object({ id: idSchema }),
    body: { required: true, content: { "multipart/form-data": { schema: photoUploadSchema } } },
  },
  responses: {
    200: describeJsonResponse(photoReceiptSchema, "The photo needs no further upload."),
    ...describeProblems(
      ...BEARER_ERROR_CODES,
      "validation_failed",
      "photo_invalid",
      "not_found",
      "photo_not_declared",
      "payload_too_large",
    ),
  },
});

const getPhotoRoute = createRoute({
  method: "get",
  path: "/sessions/{id}/photos/{photoId}",
  operationId: "getPhoto",
  summary: "Download a photo",
  tags: ["Device"],
  security: BEARER_SECURITY,
  request: { params: z.object({ id: idSchema, photoId: idSchema }) },
  responses: {
    200: PHOTO_RESPONSE,
    ...describeProblems(...BEARER_ERROR_CODES, "validation_failed", "not_found"),
  },
});

export function createPhotosRouter(dependencies: AppDependencies): OpenAPIHono<DeviceEnv> {
  const router = createRouter<DeviceEnv>();

  router.openapi(uploadPhotoRoute, async (context) => {
    const sessionId = context.req.valid("param").id;
    const { photoId, file } = context.req.valid("form");
    if (file.size > MAX_PHOTO_BYTES) throw new ApiError("payload_too_large", PHOTO_SIZE_DETAIL);
    await savePhoto(dependencies, { pairing: context.get("pairing"), sessionId, photoId }, await file.bytes());
    return context.json({ id: photoId, remotePath: `/sessions/${sessionId}/photos/${photoId}` }, 200);
  });

  router.openapi(getPhotoRoute, async (context) => {
    const { id: sessionId, photoId } = context.req.valid("param");
    const image = await readPhoto(dependencies, { pairing: context.get("pairing"), sessionId, photoId });
    return context.body(image, 200, { "Content-Type": "image/jpeg" });
  });

  return router;
}
