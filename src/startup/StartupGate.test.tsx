import { render, screen } from "@testing-library/react-native";
import { App } from "../../App";
import { enterText, pressButton, renderApp } from "../../test/renderApp";
import { createTestPhone } from "../../test/testPhone";

test("says that a build without an HTTPS address sends nothing", async () => {
  const { connection, device } = createTestPhone();

  await render(<App dependencies={{ device, syncApi: null, openDatabase: async () => connection }} />);

  expect(await screen.findByText(/no secure \(HTTPS\) server address/)).toBeOnTheScreen();
});

test("starts on a retry after the database failed to open", async () => {
  const { connection, device, syncApi } = createTestPhone();
  const openDatabase = jest.fn().mockRejectedValueOnce(new Error("ENOSPC")).mockResolvedValue(connection);
  await render(<App dependencies={{ device, syncApi, openDatabase }} />);
  await screen.findByText(/storage is full/);

  await pressButton("Try again");

  expect(await screen.findByRole("heading", { name: "Pair with your store" })).toBeOnTheScreen();
});

test("asks for an update when a later version has migrated the database", async () => {
  const phone = createTestPhone();
  phone.connection.database.exec("PRAGMA user_version = 999");

  await renderApp(phone);

  expect(await screen.findByText(/Update the app/)).toBeOnTheScreen();
});

test("starts in the first supported system language", async () => {
  const phone = createTestPhone();
  phone.device.systemInfo.languageCodes = ["ko", "vi", "en"];

  await renderApp(phone);

  expect(await screen.findByRole("heading", { name: "Ghép nối với cửa hàng" })).toBeOnTheScreen();
});

test("shows later writes after the runtime restarts, as on Fast Refresh", async () => {
  const phone = createTestPhone();
  const { connection, device, server, store, syncApi } = phone;
  await renderApp(phone);
  await screen.findByLabelText("Pairing code");
  await screen.rerender(<App dependencies={{ device, syncApi, openDatabase: async () => connection }} />);

  await enterText("Pairing code", server.issueCode(store));
  await enterText("Technician name", "Technician 07");
  await pressButton("Pair device");

  expect(await screen.findByText("No evaluations yet")).toBeOnTheScreen();
});
