import { en } from "./locales/en";
import { ja } from "./locales/ja";
import { vi } from "./locales/vi";

function flattenEntries(resource: object, prefix = ""): [key: string, text: string][] {
  return Object.entries(resource).flatMap(([key, value]): [string, string][] =>
    typeof value === "string" ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

function getKeys(resource: object) {
  return flattenEntries(resource)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(resource: object) {
  return Object.fromEntries(flattenEntries(resource).map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]));
}

function getBaseKeys(resource: object, suffix: string) {
  return getKeys(resource)
    .filter((key) => key.endsWith(suffix))
    .map((key) => key.slice(0, -suffix.length));
}

describe.each(Object.entries({ vi, ja }))("the %s locale", (_language, resource) => {
  test("has the same keys as en", () => {
    expect(getKeys(resource)).toEqual(getKeys(en));
  });

  test("has the same placeholders as en", () => {
    expect(getPlaceholdersByKey(resource)).toEqual(getPlaceholdersByKey(en));
  });
});

test.each(Object.entries({ en, vi, ja }))("the %s locale has no blank text", (_language, resource) => {
  expect(flattenEntries(resource).filter(([, text]) => text.trim() === "")).toEqual([]);
});

test("every plural key has both a _one and an _other form", () => {
  expect(getBaseKeys(en, "_one")).toEqual(getBaseKeys(en, "_other"));
});
