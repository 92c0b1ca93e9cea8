import type { ReactNode } from "react";
import classes from "./DataTable.module.css";

/** A DataTable cell's value above its caption. In the narrow layout both share a line. */
export function CaptionedValue({ caption, children }: { caption: ReactNode; children: ReactNode }): ReactNode {
  return (
    <span className={classes.captionedValue}>
      <span>{children}</span> {caption && <span className={classes.caption}>{caption}</span>}
    </span>
  );
}
