import { cancellationSchema, deviceDetailsSchema, noteSchema, pairingSchema } from "./inputSchemas";

const DETAILS = { technicianName: "Dana", deviceLabel: "Pixel 8", serial: "", secondarySerial: "", customerRef: "" };

const validateDetails = (values: Partial<typeof DETAILS>) =>
  deviceDetailsSchema.validateSync({ ...DETAILS, ...values });

test.each(["k7m 4qx", "K7M-4QX", " K7M–4QX\n", "ｋ７ｍー４ｑｘ", "\u200BK7M4QX"])(
  "reads the code %j as K7M4QX",
  (code) => {
    expect(pairingSchema.validateSync({ code, technicianName: "Dana" }).code).toBe("K7M4QX");
  },
);

test.each(["", "K7M4Q", "K7M4QXX"])("refuses the code %j for its length", (code) => {
  expect(() => pairingSchema.validateSync({ code, technicianName: "Dana" })).toThrow("code_length");
});

test.each(["004400001234565", "00440000123456"])("saves the suspect IMEI %s unchanged", (serial) => {
  expect(validateDetails({ serial }).serial).toBe(serial);
});

test.each(["1234567", "A".repeat(21), "ZX12_AB34", "СЕРИЙНЫЙ1"])("refuses the serial %s in both fields", (serial) => {
  expect(() => validateDetails({ serial })).toThrow("serial_format");
  expect(() => validateDetails({ secondarySerial: serial })).toThrow("serial_format");
});

test.each(["", "   ", "\u3000\n", "\u200B\u200F", "\0", "\uD83D"])("treats %j as blank in required fields", (text) => {
  expect(() => validateDetails({ deviceLabel: text })).toThrow("label_required");
  expect(() => validateDetails({ technicianName: text })).toThrow("name_required");
  expect(() => cancellationSchema.validateSync({ cancelReason: text })).toThrow("reason_required");
});

test.each([
  ["technicianName", 60],
  ["deviceLabel", 60],
  ["customerRef", 40],
])("limits %s to %d code points", (field, maxLength) => {
  const text = "📱".repeat(maxLength);
  expect(validateDetails({ [field]: ` ${text} ` })).toHaveProperty(field, text);
  expect(() => validateDetails({ [field]: `${text}x` })).toThrow("too_long");
});

test("limits a note to 500 code points", () => {
  expect(noteSchema.isValidSync("📱".repeat(500))).toBe(true);
  expect(() => noteSchema.validateSync("x".repeat(501))).toThrow("too_long");
});

test.each(["Трещина 屏幕划痕 <b>&", "خدش\u200F 👩‍🔧", "Half typed "])("keeps the note %j as typed", (note) => {
  expect(noteSchema.validateSync(note)).toBe(note);
});

test("removes NUL and the half of an emoji that was cut at the limit", () => {
  expect(noteSchema.validateSync("a\0b📱📱".slice(0, -1))).toBe("ab📱");
});
