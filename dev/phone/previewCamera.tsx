import { useMemo } from "react";
import { Image, StyleSheet } from "react-native";
import type { Camera, ViewfinderProps } from "../../src/shared/device/camera";
import { LENSES } from "../../src/shared/domain/enums";
import { createFakeCamera } from "../../test/fakes/device/fakeCamera";
import { simulatedHardware } from "../hardware/simulatedHardware";
import { observeState } from "./subscriptions";
import { drawTestCard } from "./testCard";

export function createPreviewCamera(): Camera {
  const fakeCamera = createFakeCamera(drawTestCard);
  observeState((state) => {
    LENSES.forEach((lens) => fakeCamera.setLensCondition(lens, state[`${lens}Camera`]));
    fakeCamera.setFault("capturePhoto", state.isShutterWorking ? null : new Error("isShutterWorking is false"));
  });

  function Viewfinder(props: ViewfinderProps) {
    const { lens } = props;
    const source = useMemo(
      () => (simulatedHardware.getState()[`${lens}Camera`] === "working" ? { uri: drawTestCard(lens).uri } : null),
      [lens],
    );
    return (
      <>
        {source && <Image source={source} style={StyleSheet.absoluteFill} />}
        <fakeCamera.Viewfinder {...props} />
      </>
    );
  }

  return { Viewfinder };
}
