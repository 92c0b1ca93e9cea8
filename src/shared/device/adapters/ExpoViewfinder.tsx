import { CameraView } from "expo-camera";
import { useRef, type ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";
import type { ViewfinderProps } from "../camera";
import type { CapturedImage } from "../photoStorage";

async function hasLens(cameraView: CameraView): Promise<boolean> {
  // Android has no lens list, and reports readiness only for an open camera. iOS also reports it for a missing lens.
  return Platform.OS === "android" || (await cameraView.getAvailableLensesAsync()).length > 0;
}

async function capturePhoto(cameraView: CameraView): Promise<CapturedImage> {
  const picture = await cameraView.takePictureAsync({ exif: false, quality: 0.9 });
  // Contrary to its type, the result is undefined when the native view is gone.
  if (!picture) throw new Error("takePictureAsync returned no picture");
  return { uri: picture.uri, width: picture.width, height: picture.height };
}

function LensView({ lens, onReady, onUnavailable }: ViewfinderProps) {
  const cameraRef = useRef<CameraView>(null);
  const hasFailedRef = useRef(false);

  function handleMountError() {
    hasFailedRef.current = true;
    onUnavailable();
  }

  async function handleCameraReady() {
    const cameraView = cameraRef.current;
    if (!cameraView) return;
    const isAvailable = await hasLens(cameraView).catch(() => false);
    // iOS sends onCameraReady after onMountError too.
    if (!cameraRef.current || hasFailedRef.current) return;
    if (isAvailable) onReady({ capturePhoto: () => capturePhoto(cameraView) });
    else onUnavailable();
  }

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing={lens === "front" ? "front" : "back"}
      onCameraReady={handleCameraReady}
      onMountError={handleMountError}
    />
  );
}

export function ExpoViewfinder(props: ViewfinderProps): ReactElement {
  // A mounted iOS view keeps the previous lens when the requested one is missing, so each lens gets a new view.
  return <LensView key={props.lens} {...props} />;
}
