import { applyCodeInput, parsePairingLink } from "./pairing";

test.each([
  ["gradebench://pair?code=K7M4QX", ""],
  ["GRADEBENCH://pair/?code=k7m-4qx#fragment", ""],
  ["gradebench://pair?name=Nguy%E1%BB%85n+An%20%26%20Co&code=K7M4QX", "Nguyễn An & Co"],
  ["gradebench://pair?code=K7M4QX&name=100%", "100%"],
  ["gradebench://pair?code=K7M4QX&server=https://other.example", ""],
])("reads only the code and the name from %s", (url, technicianName) => {
  expect(parsePairingLink(url)).toEqual({ code: "K7M4QX", technicianName });
});

test.each([
  "",
  "gradebench://pair",
  "gradebench://pair?name=Dana",
  "gradebench://pair?code=K7M",
  "gradebench://pairing?code=K7M4QX",
  "https://other.example/?next=gradebench://pair?code=K7M4QX",
])("ignores %j", (url) => {
  expect(parsePairingLink(url)).toBeNull();
});

test.each([
  ["appends a character", "K7M", "K7M4", false, "K7M4"],
  ["appends to an incomplete code that has an error", "K7M", "K7M4", true, "K7M4"],
  ["ignores a seventh character", "K7M4QX", "K7M4QXA", false, "K7M4QX"],
  ["replaces a partial code with a pasted one", "K7", "K7abc-def", false, "ABCDEF"],
  ["starts a new code after a rejected one", "K7M4QX", "K7M4QXa", true, "A"],
  ["deletes one character of a rejected code", "K7M4QX", "K7M4Q", true, "K7M4Q"],
])("applyCodeInput %s", (_title, previousCode, text, hasError, expectedCode) => {
  expect(applyCodeInput(previousCode, text, hasError)).toBe(expectedCode);
});
