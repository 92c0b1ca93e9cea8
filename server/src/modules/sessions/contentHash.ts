import { hash } from "node:crypto";
import type { SessionDocument } from "./schemas.ts";

function sortBy<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return items.toSorted((left, right) => (getKey(left) < getKey(right) ? -1 : 1));
}

function getSortedEntries(map: object): [string, unknown][] {
  return sortBy(Object.entries(map), ([key]) => key);
}

/** Returns a SHA-256 of `document` that ignores the order of its keys, steps and photos, and the case of its ids. */
export function hashDocument(document: SessionDocument): string {
  const canonicalDocument = getSortedEntries({
    ...document,
    id: document.id.toLowerCase(),
    storeId: document.storeId.toLowerCase(),
    deviceId: document.deviceId.toLowerCase(),
    conditionChecks: getSortedEntries(document.conditionChecks),
    steps: sortBy(document.steps, (step) => step.stepKey).map((step) =>
      getSortedEntries({
        ...step,
        subResults: getSortedEntries(step.subResults),
        readings: getSortedEntries(step.readings),
      }),
    ),
    photos: sortBy(document.photos, (photo) => photo.lens).map((photo) =>
      getSortedEntries({ ...photo, id: photo.id.toLowerCase() }),
    ),
  });
  return hash("sha256", JSON.stringify(canonicalDocument));
}
