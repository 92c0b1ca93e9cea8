import type { CapturedImage, PhotoStorage } from "../../../src/shared/device/photoStorage";
import { createFaults } from "./faults";

/** A grey JPEG of 8 by 8 pixels. It is the content of every photo, so that the real server accepts the upload. */
const JPEG_BASE64 =
  "/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAT/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAAAP/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AKwAf//Z";

export function createFakePhotoStorage() {
  const { setFault, applyFault } = createFaults<keyof PhotoStorage>();
  /** The saved images by localPath. */
  const photos = new Map<string, CapturedImage>();

  async function readBase64(operation: keyof PhotoStorage, localPath: string) {
    await applyFault(operation);
    if (!photos.has(localPath)) throw new Error(`No photo file at localPath "${localPath}"`);
    return JPEG_BASE64;
  }

  return {
    async savePhoto(image: CapturedImage, localPath: string) {
      await applyFault("savePhoto");
      photos.set(localPath, image);
    },
    async hasPhoto(localPath: string) {
      await applyFault("hasPhoto");
      return photos.has(localPath);
    },
    async getDisplayUri(localPath: string) {
      await applyFault("getDisplayUri");
      return `file:///documents/${localPath}`;
    },
    async getUploadPart(localPath: string) {
      const binary = atob(await readBase64("getUploadPart", localPath));
      return new Blob([Uint8Array.from(binary, (character) => character.charCodeAt(0))], { type: "image/jpeg" });
    },
    readDataUri: async (localPath: string) => `data:image/jpeg;base64,${await readBase64("readDataUri", localPath)}`,
    async listLocalPaths() {
      await applyFault("listLocalPaths");
      return [...photos.keys()];
    },
    async deletePhoto(localPath: string) {
      await applyFault("deletePhoto");
      photos.delete(localPath);
    },
    setFault,
    photos,
  };
}
