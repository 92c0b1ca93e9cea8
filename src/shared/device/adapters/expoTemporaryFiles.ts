import { Directory, Paths } from "expo-file-system";
import { Image } from "expo-image";
import type { TemporaryFiles } from "../temporaryFiles";

/** The output directories of expo-camera, expo-image-manipulator, expo-audio (Android and iOS) and expo-print. */
const CACHE_DIRECTORY_NAMES = ["Camera", "ImageManipulator", "Audio", "ExpoAudio", "Print"];

export function createExpoTemporaryFiles(): TemporaryFiles {
  return {
    async deleteAll() {
      for (const directoryName of CACHE_DIRECTORY_NAMES) {
        const directory = new Directory(Paths.cache, directoryName);
        if (directory.exists) directory.delete();
      }
      await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    },
  };
}
