import { hash } from "node:crypto";
import type { SessionDocument } from "./schemas.ts";

function sortBy<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return items.toSorted((left, right) => (getKey(left) < getKey(right) ? -1 : 1));
}

function getSortedEntries(map: object): [string, unknown][] {
  return sortBy(Object.entries(map), ([key]) => key);
}

/** Returns a SHA-256 of `document` that is independent of the order of its keys, steps and photos. */
export function hashDocument(document: SessionDocument): string {
  const canonicalDocument = getSortedEntries({
    ...document,
    conditionChecks: getSortedEntries(document.conditionChecks),
    steps: sortBy(document.steps, (step) => step.stepKey).map((step) =>
      getSortedEntries({
        ...step,
        subResults: getSortedEntries(step.subResults),
        readings: getSortedEntries(step.readings),
      }),
    ),
    photos: sortBy(document.photos, (photo) => photo.lens).map(getSortedEntries),
  });
  return hash("sha256", JSON.stringify(canonicalDocument));
}
