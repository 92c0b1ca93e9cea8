import type { ReactElement } from "react";

export function RequestError({ error }: { error: Error | null }): ReactElement | null {
  return (
    error && (
      <p className="error" role="alert">
        {error.message}. Check that <code>npm run dev</code> is still running.
      </p>
    )
  );
}
