/** Escapes the wildcards of LIKE, so that `text` matches only itself. */
export function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, "\\$&");
}
