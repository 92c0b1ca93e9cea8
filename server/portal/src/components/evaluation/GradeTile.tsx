import { ThemeIcon } from "@mantine/core";
import type { ReactNode } from "react";
import { describeGrade, GRADE_LABELS } from "../../../../src/domain/labels.ts";
import type { Grade, SessionStatus } from "../../../../src/domain/session.ts";
import type { Tone } from "../../theme/theme.ts";
import { Icon } from "../Icon.tsx";
import { STATUSES } from "../statuses.ts";

const GRADE_TONES: Record<Grade, Tone> = { A: "success", B: "info", C: "warning", D: "warning", parts: "danger" };

interface GradeTileProps {
  evaluation: { grade: Grade | null; status: SessionStatus };
  size: number;
}

/** The grade, or the status icon of an evaluation that has none. */
export function GradeTile({ evaluation: { grade, status }, size }: GradeTileProps): ReactNode {
  const { tone, icon } = STATUSES[status];
  return (
    <ThemeIcon
      role="img"
      aria-label={grade ? describeGrade(grade) : "No grade"}
      variant="light"
      color={grade ? GRADE_TONES[grade] : tone}
      size={size}
      radius={size * 0.3}
      fz={size * (grade === "parts" ? 0.3 : 0.48)}
      fw={700}
      lh={1}
      ta="center"
    >
      {grade ? GRADE_LABELS[grade] : <Icon path={icon} size={size / 2} />}
    </ThemeIcon>
  );
}
