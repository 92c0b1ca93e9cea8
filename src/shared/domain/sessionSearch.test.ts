import { buildSession, createTestRepositories, PAIRING } from "../../../test/database/testRepositories";
import { matchesSearchTerms, parseSearchTerms } from "./sessionSearch";

const SESSION = buildSession({
  deviceLabel: "Điện thoại iPhone 14",
  serial: "004400001234564",
  secondarySerial: "004400001234572",
  customerRef: "T-1042",
  recordNumber: 987,
});

test.each([
  ["", true],
  ["IPHONE14", true],
  ["14 iphone", true],
  ["ｉＰｈｏｎｅ\u3000１４", true],
  ["dien thoai", true],
  ["234564", true],
  ["00-440000-123456-4", true],
  ["004400001234572", true],
  ["t1042", true],
  ["987", true],
  ["#987", true],
  ["No. 987", true],
  ["số 987", true],
  ["98", false],
  ["iphone pixel", false],
  ["4564004400", false],
  ["%", false],
  ["i_hone", false],
  ["' or 1=1 --", false],
])("the query %j matches in memory and in SQL: %s", async (query, isMatch) => {
  const { sessionRepository } = await createTestRepositories();
  await sessionRepository.insertSession(SESSION);
  const terms = parseSearchTerms(query);

  expect(matchesSearchTerms(SESSION, terms)).toBe(isMatch);
  expect((await sessionRepository.listSessions(PAIRING, terms, null)).items).toHaveLength(isMatch ? 1 : 0);
});
