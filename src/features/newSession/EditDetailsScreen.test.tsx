import { screen } from "@testing-library/react-native";
import { enterText, pressButton, renderApp } from "../../../test/renderApp";
import { createOpenSession } from "../../../test/sessionBuilders";
import { createTestServices } from "../../../test/testPhone";

async function editLabelFromSummary() {
  const services = await createTestServices();
  await createOpenSession(services, { deviceLabel: "Pixel 8", passedStepCount: 8 });
  await renderApp(services);
  await pressButton("Resume");
  await pressButton("Edit device details");
  await enterText("Make and model", "Pixel 8 Pro");
}

test("returns to the summary with the saved label", async () => {
  await editLabelFromSummary();

  await pressButton("Save");

  expect(await screen.findByRole("heading", { name: "Pixel 8 Pro" })).toBeOnTheScreen();
});

test("leaves the session unchanged when the edit is discarded", async () => {
  await editLabelFromSummary();

  await pressButton("Back");
  await pressButton("Discard");

  expect(await screen.findByRole("heading", { name: "Pixel 8" })).toBeOnTheScreen();
});
