import type { Lens } from "../domain/enums";
import type { Photo } from "../domain/session";

export const PHOTO_TIMEOUT_MS = 4_000;

export type PhotoDataUris = Partial<Record<Lens, string>>;

/** Omits each photo that fails or exceeds `PHOTO_TIMEOUT_MS`, so that a pending download cannot block the report. */
export async function loadPhotoDataUris(
  photos: Photo[],
  getDataUri: (photo: Photo) => Promise<string>,
): Promise<PhotoDataUris> {
  const dataUris: PhotoDataUris = {};
  const loads = photos.map(async (photo) => {
    dataUris[photo.lens] = await getDataUri(photo);
  });
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<void>((resolve) => {
    timer = setTimeout(resolve, PHOTO_TIMEOUT_MS);
  });
  await Promise.race([Promise.allSettled(loads), timeout]);
  clearTimeout(timer);
  return { ...dataUris };
}
