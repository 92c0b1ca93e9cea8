import { parsePairingLink } from "./pairing";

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
