import type { ReactNode } from "react";
import { StatusPill } from "../StatusPill.tsx";

interface MissingPhotosPillProps {
  receivedCount: number;
  expectedCount: number;
}

/** Renders nothing once every expected photo is received. */
export function MissingPhotosPill({ receivedCount, expectedCount }: MissingPhotosPillProps): ReactNode {
  if (receivedCount === expectedCount) return null;
  const noun = expectedCount === 1 ? "photo" : "photos";
  return <StatusPill status="photos_missing" label={`${receivedCount} of ${expectedCount} ${noun} received`} />;
}
