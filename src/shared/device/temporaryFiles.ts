export interface TemporaryFiles {
  /** Deletes every camera capture, audio recording, PDF and cached image that the app has produced. */
  deleteAll(): Promise<void>;
}
