import { screen } from "@testing-library/react-native";
import { chooseOption, pressButton, renderApp } from "../../../test/renderApp";
import { createOpenSession } from "../../../test/sessionBuilders";
import { createTestServices } from "../../../test/testPhone";

test("opens the next step after a result is chosen", async () => {
  const services = await createTestServices();
  await createOpenSession(services);
  await renderApp(services);
  await pressButton("Resume");

  await chooseOption("Pass");
  await pressButton("Next");

  expect(await screen.findByRole("heading", { name: "Touch" })).toBeOnTheScreen();
});
