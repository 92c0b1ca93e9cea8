import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import type { CapturedImage, PhotoStorage } from "../photoStorage";

const MAX_EDGE_PIXELS = 1_920;
const JPEG_QUALITY = 0.8;

async function writeDownscaledJpeg({ uri, width, height }: CapturedImage): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  let renderedImage: ImageRef | undefined;
  try {
    if (Math.max(width, height) > MAX_EDGE_PIXELS) {
      context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
    }
    renderedImage = await context.renderAsync();
    const savedImage = await renderedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return new File(savedImage.uri);
  } finally {
    // A decoded capture takes tens of megabytes of native memory.
    renderedImage?.release();
    context.release();
  }
}

function listRelativePaths(directory: Directory): string[] {
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof Directory ? listRelativePaths(entry).map((path) => `${entry.name}/${path}`) : [entry.name],
    );
}

function deleteFile(file: File) {
  if (file.exists) file.delete();
}

export function createExpoPhotoStorage(): PhotoStorage {
  const photoDirectory = new Directory(Paths.document, "photos");
  const getFile = (localPath: string) => new File(photoDirectory, localPath);

  return {
    async savePhoto(image, localPath) {
      const downscaledFile = await writeDownscaledJpeg(image);
      const destination = getFile(localPath);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      await downscaledFile.move(destination, { overwrite: true });
      deleteFile(new File(image.uri));
    },
    hasPhoto: async (localPath) => getFile(localPath).exists,
    getDisplayUri: async (localPath) => getFile(localPath).uri,
    async getUploadPart(localPath) {
      const { uri, name } = getFile(localPath);
      return { uri, name, type: "image/jpeg" };
    },
    readDataUri: async (localPath) => `data:image/jpeg;base64,${await getFile(localPath).base64()}`,
    listLocalPaths: async () => (photoDirectory.exists ? listRelativePaths(photoDirectory) : []),
    deletePhoto: async (localPath) => deleteFile(getFile(localPath)),
  };
}
