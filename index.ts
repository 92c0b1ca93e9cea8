import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "./App";
import { createHttpSyncApi } from "./src/shared/api/httpSyncApi";
import { openExpoDatabase } from "./src/shared/device/adapters/expoDatabase";
import { createExpoDevice } from "./src/shared/device/adapters/expoDevice";
import { resolveApiUrl } from "./src/shared/domain/apiUrl";
import type { AppDependencies } from "./src/shared/services/appDependencies";

const baseUrl = resolveApiUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__);

const dependencies: AppDependencies = {
  device: createExpoDevice(),
  openDatabase: openExpoDatabase,
  syncApi: baseUrl === null ? null : createHttpSyncApi({ baseUrl }),
};

registerRootComponent(() => createElement(App, { dependencies }));
