import { createI18n } from "./createI18n";
import { LANGUAGES } from "./languages";

test("translates synchronously after creation", () => {
  expect(createI18n("vi").t("common.close")).toBe("Đóng");
});

test("changing one instance's language leaves other instances unchanged", async () => {
  const instance = createI18n("en");

  await createI18n("en").changeLanguage("ja");

  expect(instance.t("common.close")).toBe("Close");
});

test.each(["AT&T <Pixel>", "$t(common.close)", "{{label}}", "$& 5"])("interpolates %s verbatim", (label) => {
  expect(createI18n("en").t("deviceLabel", { defaultValue: "Device: {{label}}", label })).toBe(`Device: ${label}`);
});

describe.each(LANGUAGES)("in %s without Intl.PluralRules, as on Hermes", (language) => {
  const { PluralRules } = Intl;

  beforeEach(() => {
    Object.assign(Intl, { PluralRules: undefined });
  });

  afterEach(() => {
    Object.assign(Intl, { PluralRules });
  });

  test.each([
    [0, "0 records"],
    [1, "1 record"],
    [2, "2 records"],
  ])("count %i selects the form of %s", (count, expectedText) => {
    const instance = createI18n(language);
    instance.addResources(language, "translation", {
      recordCount_one: "{{count}} record",
      recordCount_other: "{{count}} records",
    });

    expect(instance.t("recordCount", { count, defaultValue: "missing" })).toBe(expectedText);
  });
});
