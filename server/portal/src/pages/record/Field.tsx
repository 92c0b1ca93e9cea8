import type { ReactNode } from "react";

interface FieldProps {
  label: string;
  className?: string;
  children: ReactNode;
}

/** One term and its value in a `dl`. */
export function Field({ label, className, children }: FieldProps): ReactNode {
  return (
    <div className={className}>
      <dt>{label}</dt>
      <dd>{children}</dd>
    </div>
  );
}
