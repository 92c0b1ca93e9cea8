import { screen } from "@testing-library/react-native";
import { renderComponent } from "../../../test/renderComponent";
import { AppText } from "./AppText";
import { ScreenHeader } from "./ScreenHeader";

test.each(["pill", "body", "heading"] as const)("the %s variant scales to at least double size", async (variant) => {
  await renderComponent(<AppText variant={variant}>Pixel 8</AppText>);

  expect(screen.getByText("Pixel 8").props.maxFontSizeMultiplier).toBeGreaterThanOrEqual(2);
});

test("text inside a header has a lower scaling limit", async () => {
  await renderComponent(<ScreenHeader content={<AppText>Harbor Street</AppText>} />);

  expect(screen.getByText("Harbor Street")).toHaveProp("maxFontSizeMultiplier", 1.3);
});
