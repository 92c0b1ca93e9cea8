import { screen } from "@testing-library/react-native";
import { chooseOption, enterText, pressButton, renderApp } from "../../../test/renderApp";
import { createTestServices, type TestPhoneOptions, type TestServices } from "../../../test/testPhone";

async function openForm(options?: TestPhoneOptions) {
  const services = await createTestServices(options);
  await renderApp(services);
  await pressButton("New evaluation");
  await enterText("Make and model", "Galaxy S24");
  return services;
}

async function startEvaluation({ sessionService }: TestServices) {
  await pressButton("Start evaluation");
  await screen.findByRole("heading", { name: "Display" });
  return sessionService.findOpenSession();
}

test("starts a session with only a label", async () => {
  const session = await startEvaluation(await openForm());

  expect(session).toMatchObject({
    deviceLabel: "Galaxy S24",
    serial: null,
    customerRef: null,
    evaluationTarget: "host_device",
  });
});

test("fills the label with the reported model on one tap", async () => {
  await openForm();

  await pressButton("Google Pixel 8");

  expect(screen.getByLabelText("Make and model")).toHaveDisplayValue("Google Pixel 8");
});

test("does not suggest the host's model for another device", async () => {
  await openForm();

  await chooseOption("Another device");

  expect(screen.queryByText("Google Pixel 8")).toBeNull();
});

test("saves both serials normalized", async () => {
  const services = await openForm();
  await enterText("IMEI or serial", "00-440000-123456-4");
  await pressButton("Add second IMEI");
  await enterText("Second IMEI", "zx12 ab34cd");

  expect(await startEvaluation(services)).toMatchObject({ serial: "004400001234564", secondarySerial: "ZX12AB34CD" });
});

test.each([
  ["004400001234565", /Possible typo/],
  ["00440000123456", /An IMEI has 15 digits/],
])("warns about %s and still saves it unaltered", async (serial, expectedWarning) => {
  const services = await openForm();

  await enterText("IMEI or serial", serial);

  expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
  expect(await startEvaluation(services)).toMatchObject({ serial });
});

test.each([
  ["Make and model", "   ", "Enter the make and model"],
  ["Make and model", "x".repeat(61), "Use 60 characters or fewer"],
  ["IMEI or serial", "AB12", "Use a 15-digit IMEI, or 8 to 20 letters and digits"],
  ["Customer reference", "x".repeat(41), "Use 40 characters or fewer"],
])("refuses %s %j and keeps the text", async (label, text, expectedMessage) => {
  const { sessionService } = await openForm();
  await enterText(label, text);

  await pressButton("Start evaluation");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText(label).props.value).toBe(text);
  expect(await sessionService.findOpenSession()).toBeNull();
});

test("a store unit records another device under an edited technician name", async () => {
  const services = await openForm({ pairingKind: "store_unit" });

  await enterText("Technician name", "Technician 03");

  expect(await startEvaluation(services)).toMatchObject({
    technicianName: "Technician 03",
    evaluationTarget: "other_device",
  });
});

test("keeps typed text when the technician declines to discard it", async () => {
  await openForm();

  await pressButton("Back");
  await pressButton("Keep editing");

  expect(await screen.findByLabelText("Make and model")).toHaveDisplayValue("Galaxy S24");
});

test("explains a full disk", async () => {
  const { connection } = await openForm();
  connection.setWriteError(new Error("database or disk is full"));

  await pressButton("Start evaluation");

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});
