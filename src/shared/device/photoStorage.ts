/** A file as React Native's FormData takes it. */
interface NativeFilePart {
  uri: string;
  name: string;
  type: string;
}

export type UploadPart = NativeFilePart | Blob;

/** A picture in the temporary directory, as the camera returns it. */
export interface CapturedImage {
  uri: string;
  width: number;
  height: number;
}

/** Durable photo files. Each `localPath` is relative, because the iOS container path changes on update. */
export interface PhotoStorage {
  /** Downscales `image` and stores it durably at `localPath`. */
  savePhoto(image: CapturedImage, localPath: string): Promise<void>;
  hasPhoto(localPath: string): Promise<boolean>;
  getDisplayUri(localPath: string): Promise<string>;
  getUploadPart(localPath: string): Promise<UploadPart>;
  readDataUri(localPath: string): Promise<string>;
  listLocalPaths(): Promise<string[]>;
  /** Does nothing when the file is absent. */
  deletePhoto(localPath: string): Promise<void>;
}
