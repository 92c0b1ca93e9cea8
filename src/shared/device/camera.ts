import type { ComponentType } from "react";
import type { Lens } from "../domain/enums";
import type { CapturedImage } from "./photoStorage";

export interface CameraHandle {
  /** Rejects when the capture fails. It can stay pending on a damaged camera, so the caller needs a timeout. */
  capturePhoto(): Promise<CapturedImage>;
}

/** A hung camera calls neither callback, so the caller needs a timeout. */
export interface ViewfinderProps {
  lens: Lens;
  /** `handle` is valid until `lens` changes or the viewfinder unmounts. */
  onReady(handle: CameraHandle): void;
  /** The device has no such lens, or the camera failed to start. */
  onUnavailable(): void;
}

export interface Camera {
  /**
   * The camera preview, which fills its parent view. It needs the camera permission and holds the camera while mounted.
   * A new `lens` or a new `key` restarts the camera.
   */
  Viewfinder: ComponentType<ViewfinderProps>;
}
