/** Encodes spaces as %20: URLSearchParams writes "+", which not every deep-link parser decodes. */
function encodeParameters(code: string, name: string): string {
  return `code=${code}&name=${encodeURIComponent(name)}`;
}

/** Builds the URL of a pairing QR code. The values are in the fragment, which browsers send to no server. */
export function buildPairingPageUrl(publicUrl: string, code: string, name: string): string {
  return new URL(`/pair#${encodeParameters(code, name)}`, publicUrl).href;
}

/** Converts the fragment of a pairing page URL to the app's link. Returns null when it has no well-formed code. */
export function parsePairingFragment(fragment: string): { code: string; appUrl: string } | null {
  const parameters = new URLSearchParams(fragment.replace(/^#/, ""));
  const code = (parameters.get("code") ?? "").replace(/[\s-]/g, "").toUpperCase();
  if (!/^[A-Z0-9]{6}$/.test(code)) return null;
  return { code, appUrl: `gradebench://pair?${encodeParameters(code, parameters.get("name") ?? "")}` };
}
