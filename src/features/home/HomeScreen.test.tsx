import { act, screen, waitFor } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { enterText, pressButton, renderApp } from "../../../test/renderApp";
import { createCompletedSession, createOpenSession } from "../../../test/sessionBuilders";
import { createTestServices } from "../../../test/testPhone";

test("lists a completed session without its amount", async () => {
  const services = await createTestServices();
  await createCompletedSession(services, { deviceLabel: "Galaxy S24" });

  await renderApp(services);

  expect(await screen.findByRole("button", { name: /Galaxy S24/ })).toHaveTextContent(/Completed · /);
  expect(screen.queryByText(/120/)).toBeNull();
});

test("counts today's evaluations", async () => {
  const services = await createTestServices();
  await createCompletedSession(services);
  await createCompletedSession(services);

  await renderApp(services);

  expect(await screen.findByLabelText("2 Today")).toBeOnTheScreen();
});

test("lists the records that only the server has after a new pairing", async () => {
  const services = await createTestServices();
  await createCompletedSession(services, { deviceLabel: "Galaxy S24" });
  await services.syncEngine.syncNow();
  await services.pairingService.unpairDevice();
  await services.pairingService.pairDevice({ code: services.server.issueCode(services.store), technicianName: "An" });

  await renderApp(services);

  expect(await screen.findByRole("button", { name: /Galaxy S24/ })).toHaveTextContent(/Synced/);
});

describe("search", () => {
  async function searchSessions(query: string) {
    const services = await createTestServices();
    await createCompletedSession(services, { deviceLabel: "Galaxy S24", serial: "004400001234564" });
    await createCompletedSession(services, { deviceLabel: "Pixel 8" });
    await renderApp(services);
    await pressButton("Search evaluations");
    await enterText("Search evaluations", query);
  }

  test("keeps only the session whose IMEI matches", async () => {
    await searchSessions("123456-4");

    await waitFor(() => expect(screen.queryByText("Pixel 8")).toBeNull());
    expect(screen.getByText("Galaxy S24")).toBeOnTheScreen();
  });

  test("states its scope when nothing matches", async () => {
    await searchSessions("Nokia");

    expect(await screen.findByText(/Only this device’s evaluations are searched/)).toBeOnTheScreen();
  });

  if (Platform.OS === "android") {
    test("closes on the back button", async () => {
      const addEventListener = jest.spyOn(BackHandler, "addEventListener");
      await searchSessions("Nokia");

      await act(() => void addEventListener.mock.lastCall![1]({ type: "hardwareBackPress", timeStamp: 0 }));

      expect(await screen.findByRole("button", { name: "New evaluation" })).toBeOnTheScreen();
    });
  }
});

describe("with an open session at launch", () => {
  async function launchWithOpenSession(passedStepCount: number) {
    const services = await createTestServices();
    await createOpenSession(services, { deviceLabel: "Galaxy A55", passedStepCount });
    await renderApp(services);
  }

  test("the prompt names the progress and the next step", async () => {
    await launchWithOpenSession(5);

    expect(await screen.findByText("Galaxy A55 has 5 of 8 steps recorded. Next up: Motion.")).toBeOnTheScreen();
  });

  test.each([
    [5, "Step 6 of 8"],
    [8, "Summary"],
  ])("Resume after %i results opens %s", async (passedStepCount, expectedTitle) => {
    await launchWithOpenSession(passedStepCount);

    await pressButton("Resume");

    expect(await screen.findByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
  });

  test("the main action resumes instead of starting a second session", async () => {
    await launchWithOpenSession(5);

    await pressButton("Not now");

    expect(await screen.findByRole("button", { name: "Resume evaluation" })).toBeEnabled();
    expect(screen.queryByRole("button", { name: "New evaluation" })).toBeNull();
  });
});
