import { expect, test } from "vitest";
import { buildPairingPageUrl, parsePairingFragment } from "./pairingLink.ts";

test("carries a name with reserved characters from the page URL to the app link", () => {
  const name = "Trần & 山田 #1+?";
  const { hash } = new URL(buildPairingPageUrl("https://gradebench.example", "K7M4QX", name));

  const appUrl = new URL(parsePairingFragment(hash)?.appUrl ?? "");

  expect(Object.fromEntries(appUrl.searchParams)).toEqual({ code: "K7M4QX", name });
});

test("passes only the code and the name to the app", () => {
  expect(parsePairingFragment("#code=k7m-4qx&name=Ana+Ruiz&server=other")).toEqual({
    code: "K7M4QX",
    appUrl: "gradebench://pair?code=K7M4QX&name=Ana%20Ruiz",
  });
});

test.each(["", "#name=Ana", "#code=K7M4", "#code=K7M%264Q"])("finds no code in the fragment %j", (fragment) => {
  expect(parsePairingFragment(fragment)).toBeNull();
});
