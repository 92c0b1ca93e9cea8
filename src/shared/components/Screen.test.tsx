import { screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { renderComponent } from "../../../test/renderComponent";
import { Footer, FooterPlacementContext } from "./Footer";
import { Screen } from "./Screen";
import { ScreenHeader } from "./ScreenHeader";

test.each([
  ["bottom", ["Header", "Content", "Controls"]],
  ["top", ["Header", "Controls", "Content"]],
] as const)("footerPlacement %s gives the reading order %j", async (footerPlacement, expectedTexts) => {
  await renderComponent(
    <FooterPlacementContext value={footerPlacement}>
      <Screen
        header={<ScreenHeader title="Header" />}
        footer={
          <Footer>
            <Text>Controls</Text>
          </Footer>
        }
      >
        <Text>Content</Text>
      </Screen>
    </FooterPlacementContext>,
  );

  expect(screen.getAllByText(/\w/).map((element) => element.props.children)).toEqual(expectedTexts);
});
