import type { HapticKind } from "../../../src/shared/device/haptics";

export function createFakeHaptics() {
  const playedKinds: HapticKind[] = [];
  return { playFeedback: (kind: HapticKind) => void playedKinds.push(kind), playedKinds };
}
