import { useEffect, useState, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { useStore } from "zustand";
import { simulatedHardware } from "../hardware/simulatedHardware";
import { PermissionControls } from "./HardwareCards";

const SCREEN_SIZE = { width: 390, height: 844 };
const BEZEL_WIDTH = 10;
const PAGE_MARGIN = 16;

function getPhoneViewUrl(): string {
  const url = new URL(location.href);
  url.searchParams.set("view", "phone");
  return url.href;
}

/** The app runs in an iframe, because React Native's modals and window dimensions take the whole browser window. */
export function PhoneFrame(): ReactElement {
  const isInForeground = useStore(simulatedHardware, (state) => state.isInForeground);
  const [isSettingsOpen, setSettingsOpen] = useState(false);
  const frameWidth = SCREEN_SIZE.width + 2 * BEZEL_WIDTH;
  const frameHeight = SCREEN_SIZE.height + 2 * BEZEL_WIDTH;
  const scale = Math.min(1, (useWindowDimensions().height - 2 * PAGE_MARGIN) / frameHeight);

  useEffect(
    () =>
      simulatedHardware.subscribeToActions({
        openSettings() {
          simulatedHardware.setState({ isInForeground: false });
          setSettingsOpen(true);
        },
      }),
    [],
  );

  if (isInForeground && isSettingsOpen) setSettingsOpen(false);

  return (
    <div className="phone" style={{ width: frameWidth * scale, height: frameHeight * scale }}>
      <div className="phone-frame" style={{ ...SCREEN_SIZE, borderWidth: BEZEL_WIDTH, scale }}>
        <iframe title="Gradebench app" src={getPhoneViewUrl()} inert={!isInForeground} {...SCREEN_SIZE} />
        {!isInForeground && (
          <div className="phone-overlay">
            <h2>{isSettingsOpen ? "System Settings" : "Gradebench is in the background"}</h2>
            {isSettingsOpen && (
              <div className="card">
                <PermissionControls />
              </div>
            )}
            <button className="button primary" onClick={() => simulatedHardware.setState({ isInForeground: true })}>
              Return to the app
            </button>
          </div>
        )}
        <div className="phone-cutout" />
      </div>
    </div>
  );
}
