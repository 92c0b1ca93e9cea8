/** Applies NFKC and removes the invisible format characters that text copied from other apps can hold. */
export function normalizeText(text: string): string {
  return text.normalize("NFKC").replace(/\p{Cf}/gu, "");
}
