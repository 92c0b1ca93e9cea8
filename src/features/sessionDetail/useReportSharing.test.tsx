import { screen, waitFor } from "@testing-library/react-native";
import { pressButton } from "../../../test/renderApp";
import { createOpenSession } from "../../../test/sessionBuilders";
import {
  createPhoneWithPendingSession,
  createPhoneWithRemoteSession,
  createPhoneWithSyncedSession,
  openSessionDetail,
} from "../../../test/sessionDetailSetup";
import { createTestServices, type TestServices } from "../../../test/testPhone";

const EMBEDDED_PHOTO_PATTERN = /<img src="data:image\/jpeg;base64,/g;

async function shareReport({ device }: TestServices) {
  await pressButton(/PDF/);
  await waitFor(() => expect(device.reportSharing.sharedPdfs).toHaveLength(1));
  return device.reportSharing.sharedPdfs[0]!;
}

async function openAndShareReport(phone: TestServices) {
  await openSessionDetail(phone);
  return shareReport(phone);
}

test("shares the report with both photos while offline", async () => {
  const phone = await createPhoneWithPendingSession();

  const { html } = await openAndShareReport(phone);

  expect(html).toContain("Grade B");
  expect(html.match(EMBEDDED_PHOTO_PATTERN)).toHaveLength(2);
  expect(phone.syncApi.requests).toEqual([]);
});

test("names the file by the record number and the model", async () => {
  const { fileName } = await openAndShareReport(await createPhoneWithSyncedSession());

  expect(fileName).toMatch(/^Gradebench-\d{4}-\d\d-\d\d-No-1-Pixel-8\.pdf$/);
});

test.each([
  ["US", "letter"],
  ["JP", "a4"],
])("requests the page size of region %s", async (regionCode, expectedPageSize) => {
  const phone = await createPhoneWithPendingSession();
  phone.device.systemInfo.regionCode = regionCode;

  expect((await openAndShareReport(phone)).pageSize).toBe(expectedPageSize);
});

test("writes the report in the app's language", async () => {
  const phone = await createPhoneWithPendingSession();
  phone.device.systemInfo.languageCodes = ["ja"];

  expect((await openAndShareReport(phone)).html).toContain("端末査定報告書");
});

test("shares the report of a cancelled session", async () => {
  const phone = await createTestServices();
  await phone.sessionService.cancelSession(await createOpenSession(phone), "Customer left");

  expect((await openAndShareReport(phone)).html).toContain("Customer left");
});

test("downloads the photos of a record that only the server has", async () => {
  const { html } = await openAndShareReport(await createPhoneWithRemoteSession());

  expect(html.match(EMBEDDED_PHOTO_PATTERN)).toHaveLength(2);
});

test("shows the photos as absent when their download fails", async () => {
  const phone = await createPhoneWithRemoteSession();
  phone.syncApi.setFault("lost_request", "downloadPhoto");

  const { html } = await openAndShareReport(phone);

  expect(html.match(/Photo taken, but not available/g)).toHaveLength(2);
});

test("shows progress and ignores presses while the PDF is rendered", async () => {
  const phone = await createPhoneWithPendingSession();
  phone.device.reportSharing.setFault("sharePdf", "hang");
  await openSessionDetail(phone);

  await pressButton("Share PDF");

  expect(screen.getByRole("button", { name: "Share PDF", busy: true })).toBeDisabled();
});

describe("when sharing fails", () => {
  async function failToShareReport() {
    const phone = await createPhoneWithPendingSession();
    phone.device.reportSharing.setFault("sharePdf", new Error("ENOSPC: no space left on device"));
    await openSessionDetail(phone);
    await pressButton("Share PDF");
    return phone;
  }

  test("shows the reason", async () => {
    await failToShareReport();

    expect(await screen.findByText("Couldn’t share the PDF")).toBeOnTheScreen();
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  test("allows another attempt", async () => {
    const phone = await failToShareReport();
    await pressButton("OK");
    phone.device.reportSharing.setFault("sharePdf", null);

    expect((await shareReport(phone)).html).toContain("Pixel 8");
  });
});
