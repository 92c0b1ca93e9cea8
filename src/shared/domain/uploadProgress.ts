export interface UploadProgress {
  sessionId: string;
  /** The 1-based position of the photo being uploaded, or 0 while the session document is uploaded. */
  photoNumber: number;
  photoCount: number;
  /** The completed share of this session's requests, from 0 to 1. */
  fraction: number;
}
