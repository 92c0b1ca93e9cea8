import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import type { CameraHandle, ViewfinderProps } from "../../../shared/device/camera";
import type { CapturedImage } from "../../../shared/device/photoStorage";
import type { Lens } from "../../../shared/domain/enums";
import { useActionRunner } from "../../../shared/hooks/useActionRunner";
import { useRuntime } from "../../../shared/hooks/useRuntime";

const CAMERA_TIMEOUT_MS = 10_000;

export type CameraFailure = "unavailable" | "startTimeout" | "captureTimeout" | "captureError";

type CaptureState =
  | { status: "starting" | "saving" }
  | { status: "ready" | "capturing"; handle: CameraHandle }
  | { status: "failed"; failure: CameraFailure };

interface PhotoCapture {
  /** The viewfinder must be unmounted while the status is "failed", so that `restartCamera` mounts a new one. */
  state: CaptureState;
  viewfinderCallbacks: Omit<ViewfinderProps, "lens">;
  startCapture(): void;
  restartCamera(): void;
}

/** Takes and saves the photo for one `lens`. A damaged camera can hang, so its start and its capture time out. */
export function usePhotoCapture(sessionId: string, lens: Lens, onSaved: () => void): PhotoCapture {
  const { t } = useTranslation();
  const { photoService } = useRuntime();
  const runAction = useActionRunner();
  const [state, setState] = useState<CaptureState>({ status: "starting" });

  const savePhoto = useEffectEvent(async (image: CapturedImage, handle: CameraHandle) => {
    setState({ status: "saving" });
    if (await runAction(() => photoService.savePhoto(sessionId, lens, image), t("tools.camera.saveFailed"))) {
      onSaved();
    } else {
      setState({ status: "ready", handle });
    }
  });

  useEffect(() => {
    if (state.status === "starting" || state.status === "capturing") {
      const failure = state.status === "starting" ? "startTimeout" : "captureTimeout";
      const timer = setTimeout(() => setState({ status: "failed", failure }), CAMERA_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [state]);

  useEffect(() => {
    if (state.status === "capturing") {
      // A capture that settles after its timeout, or after the viewfinder closed, is ignored.
      let isCurrent = true;
      state.handle.capturePhoto().then(
        (image) => {
          if (isCurrent) void savePhoto(image, state.handle);
        },
        () => {
          if (isCurrent) setState({ status: "failed", failure: "captureError" });
        },
      );
      return () => {
        isCurrent = false;
      };
    }
  }, [state]);

  return {
    state,
    viewfinderCallbacks: {
      onReady: (handle) =>
        setState((current) => (current.status === "starting" ? { status: "ready", handle } : current)),
      onUnavailable: () => setState({ status: "failed", failure: "unavailable" }),
    },
    startCapture: () =>
      setState((current) => (current.status === "ready" ? { ...current, status: "capturing" } : current)),
    restartCamera: () => setState({ status: "starting" }),
  };
}
