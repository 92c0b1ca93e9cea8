import { act, screen } from "@testing-library/react-native";
import { chooseOption, enterText, pressButton, renderApp } from "../../../test/renderApp";
import { createTestPhone, createTestServices } from "../../../test/testPhone";

const NO_CONNECTION_TEXT = "No connection – pairing needs internet";

async function submitCode(code: string) {
  await enterText("Pairing code", code);
  await enterText("Technician name", "Technician 07");
  await pressButton("Pair device");
}

test("opens the store's empty Home after a valid code", async () => {
  const phone = createTestPhone();
  await renderApp(phone);

  await submitCode(phone.server.issueCode(phone.store));

  expect(await screen.findByText("No evaluations yet")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Harbor Street Buyback" })).toBeOnTheScreen();
});

test.each(["k7m 4qx", "K7M-4QX", " Ｋ７Ｍ４ＱＸ\n"])("reads the pasted code %j as K7M4QX", async (text) => {
  await renderApp(createTestPhone());

  await enterText("Pairing code", text);

  expect(screen.getByLabelText("Pairing code")).toHaveDisplayValue("K7M4QX");
});

test("keeps the form after an expired code", async () => {
  const phone = createTestPhone();
  await renderApp(phone);

  await submitCode(phone.server.issueCode(phone.store, { isExpired: true }));

  expect(await screen.findByText("Code invalid or expired")).toBeOnTheScreen();
  expect(screen.getByLabelText("Technician name")).toHaveDisplayValue("Technician 07");
});

test("names each incomplete field and sends no request", async () => {
  const phone = createTestPhone();
  await renderApp(phone);

  await pressButton("Pair device");

  expect(await screen.findByText("Enter all 6 characters")).toBeOnTheScreen();
  expect(screen.getByText("Enter your name")).toBeOnTheScreen();
  expect(phone.syncApi.requests).toEqual([]);
});

test("shows the connection error while offline", async () => {
  const phone = createTestPhone();
  phone.device.networkMonitor.setConnected(false);
  await renderApp(phone);

  await submitCode("K7M4QX");

  expect(await screen.findByText(NO_CONNECTION_TEXT)).toBeOnTheScreen();
});

test("adds a date hint when there is no response and the device year is before the build", async () => {
  const phone = createTestPhone();
  phone.device.systemInfo.setTimeMs(Date.parse("1980-01-06"));
  phone.syncApi.setFault("lost_request");
  await renderApp(phone);

  await submitCode("K7M4QX");

  expect(await screen.findByText(NO_CONNECTION_TEXT)).toBeOnTheScreen();
  expect(screen.getByText(/date is set to 1980/)).toBeOnTheScreen();
});

test("explains a rate limit", async () => {
  const phone = createTestPhone();
  phone.syncApi.setFault({ status: 429, problemCode: "rate_limited" });
  await renderApp(phone);

  await submitCode("K7M4QX");

  expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
});

test("keeps the chosen language after a relaunch", async () => {
  const phone = createTestPhone();
  const { unmount } = await renderApp(phone);
  await chooseOption("日本語");
  await unmount();

  await renderApp(phone);

  expect(await screen.findByRole("heading", { name: "店舗とペアリング" })).toBeOnTheScreen();
});

describe("a pairing link", () => {
  const LINK = "gradebench://pair?code=K7M4QX&name=Nguy%E1%BB%85n+An";

  test("fills both fields and redeems nothing", async () => {
    const phone = createTestPhone();
    phone.device.incomingLinks.setInitialUrl(LINK);

    await renderApp(phone);

    expect(await screen.findByDisplayValue("K7M4QX")).toBeOnTheScreen();
    expect(screen.getByLabelText("Technician name")).toHaveDisplayValue("Nguyễn An");
    expect(phone.syncApi.requests).toEqual([]);
  });

  test("does not replace an active pairing", async () => {
    const services = await createTestServices();
    services.device.incomingLinks.setInitialUrl(LINK);

    await renderApp(services);

    expect(await screen.findByText("Already paired with Harbor Street Buyback")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Pairing code")).toBeNull();
  });

  test("fills the form again when it is redelivered before pairing", async () => {
    const phone = createTestPhone();
    phone.device.incomingLinks.setInitialUrl(LINK);
    const { unmount } = await renderApp(phone);
    await screen.findByDisplayValue("K7M4QX");
    await unmount();

    await renderApp(phone);

    expect(await screen.findByDisplayValue("K7M4QX")).toBeOnTheScreen();
  });

  describe("that launched the app and paired it", () => {
    const ALREADY_PAIRED_TEXT = "Already paired with Harbor Street Buyback";

    async function pairByLinkAndQuit() {
      const phone = createTestPhone();
      const code = phone.server.issueCode(phone.store);
      const link = `gradebench://pair?code=${code}&name=An`;
      phone.device.incomingLinks.setInitialUrl(link);
      const { unmount } = await renderApp(phone);
      await screen.findByDisplayValue(code);
      await pressButton("Pair device");
      await screen.findByText("No evaluations yet");
      await unmount();
      return { phone, link };
    }

    test("is ignored when a relaunch redelivers it", async () => {
      const { phone } = await pairByLinkAndQuit();

      await renderApp(phone);

      await screen.findByText("No evaluations yet");
      await expect(screen.findByText(ALREADY_PAIRED_TEXT, {}, { timeout: 500 })).rejects.toThrow();
    });

    test("is explained when it is opened while the app runs", async () => {
      const { phone, link } = await pairByLinkAndQuit();
      await renderApp(phone);
      await screen.findByText("No evaluations yet");

      await act(() => phone.device.incomingLinks.openUrl(link));

      expect(await screen.findByText(ALREADY_PAIRED_TEXT)).toBeOnTheScreen();
    });

    test("does not hide a later launch by another link", async () => {
      const { phone } = await pairByLinkAndQuit();
      phone.device.incomingLinks.setInitialUrl(LINK);

      await renderApp(phone);

      expect(await screen.findByText(ALREADY_PAIRED_TEXT)).toBeOnTheScreen();
    });
  });

  test("opens the filled form when the pairing has been revoked", async () => {
    const services = await createTestServices();
    await renderApp(services);
    await screen.findByText("No evaluations yet");
    services.server.revokePairings(services.store.storeId);

    await act(() => services.device.incomingLinks.openUrl(LINK));

    expect(await screen.findByDisplayValue("K7M4QX")).toBeOnTheScreen();
  });
});
