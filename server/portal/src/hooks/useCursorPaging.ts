import { useLocation, useNavigate, type Location } from "react-router";

export interface CursorPaging {
  /** The `cursor` query parameter of the current page; undefined on the first. */
  cursor: string | undefined;
  pageNumber: number;
  showNextPage: (nextCursor: string) => void;
  showPreviousPage: () => void;
}

/**
 * Keeps the cursors of the visited pages in the history entry, so Back and reload return to the same page.
 * A change of the URL's filters or of `scopeKey` (such as the selected store's id) returns to the first page.
 */
export function useCursorPaging(scopeKey = ""): CursorPaging {
  const navigate = useNavigate();
  // React Router does not type the history state.
  const { search, state } = useLocation() as Location<{ scopeKey: string; cursors: string[] } | null>;
  const cursors = state?.scopeKey === scopeKey ? state.cursors : [];

  function setCursors(nextCursors: string[]): void {
    void navigate({ search }, { state: { scopeKey, cursors: nextCursors } });
  }

  return {
    cursor: cursors.at(-1),
    pageNumber: cursors.length + 1,
    showNextPage: (nextCursor) => setCursors([...cursors, nextCursor]),
    showPreviousPage: () => setCursors(cursors.slice(0, -1)),
  };
}
