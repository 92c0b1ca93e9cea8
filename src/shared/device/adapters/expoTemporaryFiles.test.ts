import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { createExpoTemporaryFiles } from "./expoTemporaryFiles";

jest.mock("expo-image", () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));

test("deletes captures, recordings and PDFs, and keeps cached assets", async () => {
  const paths = ["Camera/1.jpg", "ImageManipulator/1.jpg", "Audio/1.m4a", "ExpoAudio/1.m4a", "Print/1.pdf", "font.ttf"];
  paths.forEach((path) => new File(Paths.cache, path).create({ intermediates: true }));
  await createExpoTemporaryFiles().deleteAll();
  expect(Paths.cache.list().map((entry) => entry.name)).toEqual(["font.ttf"]);
});

test("clears the image cache", async () => {
  jest.clearAllMocks();
  await createExpoTemporaryFiles().deleteAll();
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});
