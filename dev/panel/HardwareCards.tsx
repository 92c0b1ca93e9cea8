import type { ReactElement } from "react";
import { simulatedHardware } from "../hardware/simulatedHardware";
import { Card, ChoiceControl, SliderControl, SwitchControl } from "./controls";

const PERMISSION_LABELS = { granted: "Allowed", undetermined: "Ask", denied: "Denied" };
const LENS_LABELS = { working: "Works", hung: "Hangs", missing: "Missing" };
const BLUETOOTH_LABELS = { on: "On", off: "Off", unsupported: "Missing", unknown: "Unknown" };

export function PermissionControls(): ReactElement {
  return (
    <>
      <ChoiceControl label="Camera access" stateKey="cameraPermission" optionLabels={PERMISSION_LABELS} />
      <ChoiceControl label="Microphone access" stateKey="microphonePermission" optionLabels={PERMISSION_LABELS} />
    </>
  );
}

export function HardwareCards(): ReactElement {
  const { pressButton, relaunchApp, shakeDevice } = simulatedHardware;
  return (
    <>
      <Card title="Radios" icon="wifi">
        <SwitchControl label="Airplane mode" stateKey="isAirplaneMode" />
        <SwitchControl label="Wi-Fi" stateKey="isWifiOn" />
        <SwitchControl label="Cellular" stateKey="isCellularOn" />
        <ChoiceControl label="Bluetooth" stateKey="bluetoothState" optionLabels={BLUETOOTH_LABELS} />
      </Card>
      <Card title="Cameras and permissions" icon="photo-camera">
        <ChoiceControl label="Front camera" stateKey="frontCamera" optionLabels={LENS_LABELS} />
        <ChoiceControl label="Rear camera" stateKey="rearCamera" optionLabels={LENS_LABELS} />
        <SwitchControl label="Shutter works" stateKey="isShutterWorking" />
        <PermissionControls />
      </Card>
      <Card title="Battery" icon="battery-charging-full">
        <SwitchControl label="Charging cable" stateKey="isCableConnected" />
        <SliderControl label="Level" stateKey="levelPercent" min={0} max={100} unit="%" />
        <SwitchControl label="System reports the battery" stateKey="isBatteryReported" />
      </Card>
      <Card title="Buttons and sound" icon="volume-up">
        <SwitchControl label="System reports presses" stateKey="areButtonsReported" />
        <SwitchControl label="Audio works" stateKey="isAudioWorking" />
        <div className="actions">
          <button className="button" onClick={() => pressButton("volumeUp")}>
            Volume up
          </button>
          <button className="button" onClick={() => pressButton("volumeDown")}>
            Volume down
          </button>
          <button className="button" onClick={() => pressButton("silentSwitch")}>
            Silent switch
          </button>
        </div>
      </Card>
      <Card title="Motion" icon="screen-rotation">
        <SliderControl label="Forward tilt" stateKey="forwardTiltDegrees" min={-45} max={45} unit="°" />
        <SliderControl label="Side tilt" stateKey="sideTiltDegrees" min={-45} max={45} unit="°" />
        <SwitchControl label="Sensor present" stateKey="hasMotionSensor" />
        <div className="actions">
          <button className="button" onClick={shakeDevice}>
            Shake
          </button>
        </div>
      </Card>
      <Card title="System" icon="smartphone">
        <SwitchControl label="App in the foreground" stateKey="isInForeground" />
        <SwitchControl label="Brightness control works" stateKey="isBrightnessWorking" />
        <SwitchControl label="Storage full" stateKey="isStorageFull" />
        <p>Records, photos and these controls survive a relaunch.</p>
        <div className="actions">
          <button className="button" onClick={relaunchApp}>
            Relaunch the app
          </button>
        </div>
      </Card>
    </>
  );
}
