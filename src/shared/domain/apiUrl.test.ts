import { resolveApiUrl } from "./apiUrl";

test("removes surrounding spaces and trailing slashes, and keeps a path", () => {
  expect(resolveApiUrl(" https://store.example/api// ", false)).toBe("https://store.example/api");
});

test("accepts HTTP only in a development build", () => {
  expect(resolveApiUrl("http://store.example:3000", true)).toBe("http://store.example:3000");
  expect(resolveApiUrl("http://store.example:3000", false)).toBeNull();
});

test.each([undefined, "", "store.example", "https://", "https:///path", "https://a b", "ftp://store.example"])(
  "refuses %j",
  (url) => {
    expect(resolveApiUrl(url, true)).toBeNull();
  },
);
