import { resolveApiUrl } from "../src/shared/domain/apiUrl";

const configuredUrl = new URLSearchParams(location.search).get("apiUrl") ?? process.env.EXPO_PUBLIC_API_URL;

/** An exported preview is still a development tool, so it accepts an http address. */
export const apiUrl = resolveApiUrl(configuredUrl, true);
