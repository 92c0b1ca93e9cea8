import { buildSampleSession } from "../../../test/recordFixtures";
import { loadPhotoDataUris, PHOTO_TIMEOUT_MS } from "./reportPhotos";

const { photos } = buildSampleSession();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("returns each photo under its lens", async () => {
  const dataUris = await loadPhotoDataUris(photos, async ({ id }) => `data:${id}`);
  expect(dataUris).toEqual({ front: "data:front-photo", rear: "data:rear-photo" });
});

test("omits a photo that fails, without waiting for the timeout", async () => {
  const dataUris = await loadPhotoDataUris(photos, async ({ lens }) =>
    lens === "front" ? Promise.reject(new Error("Download failed")) : "data:rear",
  );
  expect(dataUris).toEqual({ rear: "data:rear" });
});

test("omits a photo that is still loading at the timeout", async () => {
  const loading = loadPhotoDataUris(photos, async ({ lens }) =>
    lens === "front" ? new Promise<string>(() => undefined) : "data:rear",
  );
  await jest.advanceTimersByTimeAsync(PHOTO_TIMEOUT_MS);
  expect(await loading).toEqual({ rear: "data:rear" });
});
