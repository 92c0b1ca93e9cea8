/** Adds `suggestion` to the end of `note`, unless the note already contains it. */
export function appendSuggestion(note: string, suggestion: string, separator: string): string {
  const trimmedNote = note.trim();
  if (trimmedNote === "") {
    return suggestion;
  }
  if (trimmedNote.includes(suggestion)) {
    return note;
  }
  const endsWithPunctuation = /[.,;:!?。、]$/.test(trimmedNote);
  return `${trimmedNote}${endsWithPunctuation ? " " : separator}${suggestion}`;
}
