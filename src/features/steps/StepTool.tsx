import type { ComponentType, ReactNode } from "react";
import type { StepKey } from "../../shared/domain/enums";
import { AudioTool } from "./audio/AudioTool";
import { BatteryTool } from "./battery/BatteryTool";
import { ButtonsTool } from "./buttons/ButtonsTool";
import { CameraTool } from "./camera/CameraTool";
import { ConnectivityTool } from "./connectivity/ConnectivityTool";
import { DisplayTool } from "./display/DisplayTool";
import { MotionTool } from "./motion/MotionTool";
import { OtherDeviceTool } from "./OtherDeviceTool";
import type { StepToolProps } from "./stepToolProps";
import { ToolErrorBoundary } from "./ToolErrorBoundary";
import { TouchTool } from "./touch/TouchTool";

const TOOLS: { [Key in StepKey]: ComponentType<StepToolProps<Key>> } = {
  display: DisplayTool,
  touch: TouchTool,
  battery: BatteryTool,
  camera: CameraTool,
  audio: AudioTool,
  motion: MotionTool,
  buttons: ButtonsTool,
  connectivity: ConnectivityTool,
};

export function StepTool<Key extends StepKey>({
  stepKey,
  session,
  buffer,
}: StepToolProps<Key> & { stepKey: Key }): ReactNode {
  const Tool: ComponentType<StepToolProps<Key>> = TOOLS[stepKey];
  const usesHostHardware = session.evaluationTarget === "host_device" || stepKey === "camera";
  return (
    <ToolErrorBoundary>
      {usesHostHardware ? (
        <Tool session={session} buffer={buffer} />
      ) : (
        <OtherDeviceTool session={session} stepKey={stepKey} />
      )}
    </ToolErrorBoundary>
  );
}
