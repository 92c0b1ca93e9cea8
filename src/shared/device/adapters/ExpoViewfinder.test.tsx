import { fireEvent, render, screen } from "@testing-library/react-native";
import { useEffect, useImperativeHandle, type Ref } from "react";
import { Platform, View } from "react-native";
import { ExpoViewfinder } from "./ExpoViewfinder";

const nativeCamera = { getAvailableLensesAsync: jest.fn(), takePictureAsync: jest.fn() };
const onMount = jest.fn();
const callbacks = { onReady: jest.fn(), onUnavailable: jest.fn() };

function MockCameraView({ ref, ...props }: { ref: Ref<typeof nativeCamera> }) {
  useImperativeHandle(ref, () => nativeCamera);
  useEffect(() => void onMount(), []);
  return <View testID="camera" {...props} />;
}

jest.mock("expo-camera", () => ({ CameraView: MockCameraView }));

beforeEach(async () => {
  jest.clearAllMocks();
  if (Platform.OS === "ios") nativeCamera.getAvailableLensesAsync.mockResolvedValue([{ deviceType: "wideAngle" }]);
  else nativeCamera.getAvailableLensesAsync.mockRejectedValue(new TypeError("getAvailableLenses is not a function"));
  await render(<ExpoViewfinder lens="front" {...callbacks} />);
});

async function startCamera() {
  await fireEvent(screen.getByTestId("camera"), "cameraReady");
  return callbacks.onReady.mock.lastCall?.[0];
}

test("captures a photo without EXIF data", async () => {
  const picture = { uri: "file:///cache/Camera/1.jpg", width: 3024, height: 4032 };
  nativeCamera.takePictureAsync.mockResolvedValue(picture);
  const handle = await startCamera();
  expect(await handle.capturePhoto()).toEqual(picture);
  expect(nativeCamera.takePictureAsync).toHaveBeenCalledWith(expect.objectContaining({ exif: false }));
});

test("rejects a capture that resolves to undefined", async () => {
  nativeCamera.takePictureAsync.mockResolvedValue(undefined);
  const handle = await startCamera();
  await expect(handle.capturePhoto()).rejects.toThrow("returned no picture");
});

test("treats an empty lens list as unavailable on iOS only", async () => {
  nativeCamera.getAvailableLensesAsync.mockResolvedValue([]);
  await startCamera();
  expect(Platform.OS === "ios" ? callbacks.onUnavailable : callbacks.onReady).toHaveBeenCalledTimes(1);
});

test("ignores readiness after a mount error", async () => {
  await fireEvent(screen.getByTestId("camera"), "mountError");
  await startCamera();
  expect(callbacks.onUnavailable).toHaveBeenCalledTimes(1);
  expect(callbacks.onReady).not.toHaveBeenCalled();
});

test("mounts a new native view for another lens", async () => {
  await screen.rerender(<ExpoViewfinder lens="rear" {...callbacks} />);
  expect(screen.getByTestId("camera")).toHaveProp("facing", "back");
  expect(onMount).toHaveBeenCalledTimes(2);
});
