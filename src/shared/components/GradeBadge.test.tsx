import { screen } from "@testing-library/react-native";
import { renderComponent } from "../../../test/renderComponent";
import { GradeBadge } from "./GradeBadge";

test.each([
  ["completed", "B", "Grade B"],
  ["completed", "parts", "For parts"],
  ["cancelled", "A", "Cancelled"],
  ["in_progress", "A", "In progress"],
] as const)("labels status %s with grade %s as %s", async (status, grade, expectedLabel) => {
  await renderComponent(<GradeBadge status={status} grade={grade} />);

  expect(screen.getByRole("img")).toHaveAccessibleName(expectedLabel);
});
