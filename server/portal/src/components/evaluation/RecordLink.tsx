import type { ReactNode } from "react";
import { Link } from "react-router";
import classes from "./RecordLink.module.css";

/** A link to a record whose hit area covers the nearest positioned ancestor, such as a card or a table row. */
export function RecordLink({ sessionId, children }: { sessionId: string; children: ReactNode }): ReactNode {
  return (
    <Link to={`/evaluations/${sessionId}`} className={classes.link}>
      {children}
    </Link>
  );
}
