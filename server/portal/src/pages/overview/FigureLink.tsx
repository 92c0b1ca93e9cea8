import type { ReactNode } from "react";
import { Link } from "react-router";
import { buildEvaluationsPath } from "../../../../src/domain/evaluationFilter.ts";
import type { Schemas } from "../../api/client.ts";
import { formatCount } from "./formatting.ts";
import classes from "./Overview.module.css";

interface FigureLinkProps {
  figure: Schemas["Figure"];
  className?: string;
  /** Default: the figure's count. */
  children?: ReactNode;
}

/** Links to the list that `figure` counts. */
export function FigureLink({ figure, className = classes.cellLink, children }: FigureLinkProps): ReactNode {
  return (
    <Link to={buildEvaluationsPath(figure.filter)} className={`${classes.link} ${className}`}>
      {children ?? formatCount(figure.count)}
    </Link>
  );
}
