import sharp from "sharp";
import { ApiError } from "../../http/errors.ts";
import type { PhotoImages } from "./storage.ts";

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const MAX_MEGAPIXELS = 50;
const THUMBNAIL_SIZE = 480;
/** Some phone cameras write JPEGs that decode with warnings, which sharp refuses by default. */
const INPUT_OPTIONS = { failOn: "error", autoOrient: true } as const;

// No operation is repeated on an upload, so libvips' operation cache would only hold memory.
sharp.cache(false);

function throwDecodingError(): never {
  throw new ApiError("photo_invalid", "file is a truncated or corrupt JPEG image");
}

/**
 * Encodes one size after the other: in parallel they occupy up to three cores, and other requests wait for one. Each
 * size opens `bytes` itself, because `clone()` copies them, and those copies cause frequent garbage collections.
 */
async function encodeImages(bytes: Uint8Array): Promise<PhotoImages> {
  // Optimized Huffman tables would save 5% of the file's size, and double the time to encode it.
  const full = await sharp(bytes, INPUT_OPTIONS).jpeg({ quality: 85, optimizeCoding: false }).toBuffer();
  const thumbnail = await sharp(bytes, INPUT_OPTIONS)
    .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, { fit: "inside", withoutEnlargement: true })
    .jpeg()
    .toBuffer();
  return { full, thumbnail };
}

/** Decodes a JPEG and returns it upright and without metadata, with a thumbnail. Throws 400 photo_invalid. */
export async function processPhoto(bytes: Uint8Array): Promise<PhotoImages> {
  // Checked first so that sharp's other decoders never receive an upload.
  if (!JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    throw new ApiError("photo_invalid", "file is not a JPEG image");
  }
  const { width, height } = await sharp(bytes, { failOn: "error", limitInputPixels: false })
    .metadata()
    .catch(throwDecodingError);
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new ApiError(
      "photo_invalid",
      `A photo is limited to ${MAX_MEGAPIXELS} megapixels; file is ${width}x${height}`,
    );
  }
  return encodeImages(bytes).catch(throwDecodingError);
}
