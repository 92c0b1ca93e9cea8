import type { ButtonObserver, ReportedButton } from "../../../src/shared/device/hardwareButtons";
import { createOptionalSource } from "./optionalSource";

export function createFakeHardwareButtons() {
  const { notifyAll, ...source } = createOptionalSource<ButtonObserver>();
  return { ...source, pressButton: (button: ReportedButton) => notifyAll((observer) => observer.onPress(button)) };
}
