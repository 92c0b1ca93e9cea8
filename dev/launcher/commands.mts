import type { ConcurrentlyCommandInput } from "concurrently";
import { EXPO_ENVIRONMENT } from "../../scripts/expoEnvironment.mts";
import { LOOPBACK_ADDRESS, type LauncherSettings } from "./settings.mts";

export function buildCommands(settings: LauncherSettings): ConcurrentlyCommandInput[] {
  const { host, lanAddress, serverPort, metroPort, previewPort } = settings;
  const isLoopbackOnly = host === LOOPBACK_ADDRESS;
  return [
    {
      name: "server",
      command: "node server/dev/main.ts",
      env: {
        HOST: host,
        PORT: serverPort,
        CORS_ORIGINS: `http://localhost:${previewPort},http://${LOOPBACK_ADDRESS}:${previewPort}`,
      },
    },
    {
      name: "phone",
      command: `expo start --dev-client --host ${isLoopbackOnly ? "localhost" : "lan"} --port ${metroPort}`,
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_API_URL: `http://${lanAddress}:${serverPort}`,
        REACT_NATIVE_PACKAGER_HOSTNAME: isLoopbackOnly ? undefined : lanAddress,
      },
    },
    {
      name: "preview",
      command: `expo start dev --web --host localhost --port ${previewPort}`,
      env: { ...EXPO_ENVIRONMENT, BROWSER: "none", EXPO_PUBLIC_API_URL: `http://localhost:${serverPort}` },
    },
  ];
}
