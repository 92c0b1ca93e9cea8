import type { ReactNode } from "react";
import type { Tone } from "../theme/theme.ts";

const CHECKLIST_ROW_OFFSETS = [55, 81, 107];

/** A phone with a badge, as in the app's empty states. `icon` is a path exported by `@mdi/js`. */
export function Illustration({ icon, tone }: { icon: string; tone: Tone }): ReactNode {
  return (
    <svg viewBox="0 0 168 168" width={128} height={128} aria-hidden>
      <circle cx={84} cy={84} r={78} fill={`var(--color-${tone}-surface)`} />
      <g fill="none" stroke={`var(--color-${tone})`} strokeLinecap="round" strokeLinejoin="round">
        <rect x={47} y={19} width={74} height={130} rx={14} fill="var(--color-card)" strokeWidth={3} />
        <path d="M75 29.5h18" strokeWidth={5} />
        {CHECKLIST_ROW_OFFSETS.map((offsetY) => (
          <g key={offsetY}>
            <circle cx={66} cy={offsetY} r={7} strokeOpacity={0.45} strokeWidth={2.5} />
            <path d={`M83 ${offsetY}h22`} stroke="var(--color-divider)" strokeWidth={6} />
          </g>
        ))}
        <path d="M62 54l4 4 9-10" stroke="var(--color-accent)" strokeWidth={3.5} />
      </g>
      <circle cx={124} cy={126} r={29} fill={`var(--color-${tone})`} stroke="var(--color-card)" strokeWidth={4} />
      <path d={icon} transform="translate(108.4 110.4) scale(1.3)" fill="var(--color-card)" />
    </svg>
  );
}
