import { screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { renderComponent } from "../../../test/renderComponent";
import { Footer } from "./Footer";
import { Screen } from "./Screen";
import { ScreenHeader } from "./ScreenHeader";

test.each([
  ["bottom", ["Header", "Content", "Controls"]],
  ["top", ["Header", "Controls", "Content"]],
] as const)("footerPlacement %s gives the reading order %j", async (footerPlacement, expectedTexts) => {
  await renderComponent(
    <Screen
      header={<ScreenHeader title="Header" />}
      footer={
        <Footer>
          <Text>Controls</Text>
        </Footer>
      }
      footerPlacement={footerPlacement}
    >
      <Text>Content</Text>
    </Screen>,
  );

  expect(screen.getAllByText(/\w/).map((element) => element.props.children)).toEqual(expectedTexts);
});
