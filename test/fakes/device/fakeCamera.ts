import { useEffect, useEffectEvent } from "react";
import type { ViewfinderProps } from "../../../src/shared/device/camera";
import type { CapturedImage } from "../../../src/shared/device/photoStorage";
import type { Lens } from "../../../src/shared/domain/enums";
import { createFaults } from "./faults";

/** A "hung" lens reports neither readiness nor an error. */
export type LensCondition = "working" | "missing" | "hung";

function createImageReference(lens: Lens, captureNumber: number): CapturedImage {
  return { uri: `file:///cache/${lens}-${captureNumber}.jpg`, width: 3024, height: 4032 };
}

/** The viewfinder renders nothing. A lens condition takes effect at the next mount. */
export function createFakeCamera(createImage = createImageReference) {
  const { setFault, applyFault } = createFaults<"capturePhoto">();
  const conditions: Record<Lens, LensCondition> = { front: "working", rear: "working" };
  const mountedLenses: Lens[] = [];
  let captureCount = 0;

  async function capturePhoto(lens: Lens) {
    await applyFault("capturePhoto");
    captureCount += 1;
    return createImage(lens, captureCount);
  }

  function Viewfinder({ lens, onReady, onUnavailable }: ViewfinderProps) {
    const reportCondition = useEffectEvent(() => {
      if (conditions[lens] === "working") onReady({ capturePhoto: () => capturePhoto(lens) });
      if (conditions[lens] === "missing") onUnavailable();
    });
    useEffect(() => {
      mountedLenses.push(lens);
      reportCondition();
      return () => void mountedLenses.splice(mountedLenses.indexOf(lens), 1);
    }, [lens]);
    return null;
  }

  return {
    Viewfinder,
    setFault,
    setLensCondition(lens: Lens, condition: LensCondition) {
      conditions[lens] = condition;
    },
    getMountedLenses: () => [...mountedLenses],
  };
}
