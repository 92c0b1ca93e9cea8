/** Returns the server address, or null when it is absent or a release build would send tokens without TLS. */
export function resolveApiUrl(configuredUrl: string | undefined, isDevelopmentBuild: boolean): string | null {
  const url = configuredUrl?.trim().replace(/\/+$/, "") ?? "";
  const allowedPattern = isDevelopmentBuild ? /^https?:\/\/[^\s/]\S*$/i : /^https:\/\/[^\s/]\S*$/i;
  return allowedPattern.test(url) ? url : null;
}
