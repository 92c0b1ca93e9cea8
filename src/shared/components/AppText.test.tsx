import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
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

test.each([
  ["Recent evaluations", { fontFamily: "Inter-SemiBold", fontWeight: undefined }],
  ["最近の査定", { fontFamily: undefined, fontWeight: "600" }],
])("the heading %s has the font %o", async (text, expectedFont) => {
  await renderComponent(<AppText variant="heading">{text}</AppText>);

  const { fontFamily, fontWeight } = StyleSheet.flatten(screen.getByText(text).props.style);
  expect({ fontFamily, fontWeight }).toEqual(expectedFont);
});
