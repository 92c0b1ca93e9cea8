import { File, Paths } from "expo-file-system";
import { createExpoPhotoStorage } from "./expoPhotoStorage";

const mockContext = {
  resize: jest.fn(),
  release: jest.fn(),
  renderAsync: async () => ({ release: jest.fn(), saveAsync: () => writeCacheFile("downscaled.jpg") }),
};

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: "jpeg" },
}));

const photoStorage = createExpoPhotoStorage();

beforeEach(() => {
  jest.clearAllMocks();
  Paths.document.list().forEach((entry) => entry.delete());
});

async function writeCacheFile(fileName: string) {
  const file = new File(Paths.cache, fileName);
  await file.write(fileName);
  return file;
}

async function savePhoto(localPath: string, width = 3024, height = 4032) {
  const capture = await writeCacheFile("capture.jpg");
  await photoStorage.savePhoto({ uri: capture.uri, width, height }, localPath);
}

test.each([
  [3024, 4032, [{ height: 1920 }]],
  [4032, 3024, [{ width: 1920 }]],
  [640, 480, []],
])("limits the longer edge of a %i by %i capture to 1920 pixels", async (width, height, expectedResizes) => {
  await savePhoto("photo.jpg", width, height);
  expect(mockContext.resize.mock.calls.flat()).toEqual(expectedResizes);
});

test("stores the downscaled image", async () => {
  await savePhoto("photo.jpg");
  expect(await photoStorage.readDataUri("photo.jpg")).toBe(`data:image/jpeg;base64,${btoa("downscaled.jpg")}`);
});

test("leaves no copy in the cache", async () => {
  await savePhoto("photo.jpg");
  expect(Paths.cache.list()).toEqual([]);
});

test("lists relative paths, including nested ones", async () => {
  await savePhoto("front.jpg");
  await savePhoto("session/rear.jpg");
  expect((await photoStorage.listLocalPaths()).sort()).toEqual(["front.jpg", "session/rear.jpg"]);
});

test("lists nothing before the first photo", async () => {
  expect(await photoStorage.listLocalPaths()).toEqual([]);
});

test("describes an upload as a file part in the document directory", async () => {
  expect(await photoStorage.getUploadPart("photo.jpg")).toEqual({
    uri: new File(Paths.document, "photos", "photo.jpg").uri,
    name: "photo.jpg",
    type: "image/jpeg",
  });
});

test("deletes a photo idempotently", async () => {
  await savePhoto("photo.jpg");
  await photoStorage.deletePhoto("photo.jpg");
  await photoStorage.deletePhoto("photo.jpg");
  expect(await photoStorage.hasPhoto("photo.jpg")).toBe(false);
});
