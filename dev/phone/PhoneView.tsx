import { AxiosError, getAdapter, type AxiosAdapter, type InternalAxiosRequestConfig } from "axios";
import type { ReactElement } from "react";
import { AccessibilityInfo } from "react-native";
import { App } from "../../App";
import { createHttpSyncApi } from "../../src/shared/api/httpSyncApi";
import type { AppDependencies } from "../../src/shared/services/appDependencies";
import { apiUrl } from "../apiUrl";
import { isOnline } from "../hardware/hardwareState";
import { simulatedHardware } from "../hardware/simulatedHardware";
import { createPreviewDevice } from "./previewDevice";
import { openPreviewDatabase } from "./previewStorage";
import "./phone.css";

function assertOnline(config: InternalAxiosRequestConfig) {
  if (!isOnline(simulatedHardware.getState())) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
}

/** Going offline also loses the response of a request in flight. */
const sendWhileOnline: AxiosAdapter = async (config) => {
  assertOnline(config);
  const response = await getAdapter("xhr")(config);
  assertOnline(config);
  return response;
};

const dependencies: AppDependencies = {
  device: createPreviewDevice(),
  openDatabase: openPreviewDatabase,
  syncApi: apiUrl === null ? null : createHttpSyncApi({ baseUrl: apiUrl, adapter: sendWhileOnline }),
};

// react-native-web lacks this method, and its `announceForAccessibility` is a no-op too.
AccessibilityInfo.announceForAccessibilityWithOptions = () => {};

document.body.classList.add("phone-view");

export function PhoneView(): ReactElement {
  return <App dependencies={dependencies} />;
}
