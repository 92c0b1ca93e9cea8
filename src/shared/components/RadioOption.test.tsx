import { fireEvent, screen } from "@testing-library/react-native";
import { renderComponent } from "../../../test/renderComponent";
import { ChoiceGroup } from "./ChoiceGroup";
import { LanguageSwitch } from "./LanguageSwitch";
import { SegmentedControl } from "./SegmentedControl";

const OPTIONS = [
  { value: "en", label: "English" },
  { value: "ja", label: "日本語" },
];
const onChange = jest.fn();

beforeEach(() => {
  onChange.mockClear();
});

describe.each([
  { name: "ChoiceGroup", element: <ChoiceGroup label="Language" options={OPTIONS} value="en" onChange={onChange} /> },
  {
    name: "SegmentedControl",
    element: <SegmentedControl label="Language" options={OPTIONS} value="en" onChange={onChange} />,
  },
  { name: "LanguageSwitch", element: <LanguageSwitch value="en" onChange={onChange} /> },
])("in a $name", ({ element }) => {
  test("only the option that matches value is checked", async () => {
    await renderComponent(element);

    expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("English");
  });

  test("a press passes the option's value to onChange", async () => {
    await renderComponent(element);

    await fireEvent.press(screen.getByRole("radio", { name: "日本語" }));

    expect(onChange.mock.calls).toEqual([["ja"]]);
  });

  test("a press plays the selection haptic", async () => {
    const { haptics } = await renderComponent(element);

    await fireEvent.press(screen.getByRole("radio", { name: "日本語" }));

    expect(haptics.playFeedback).toHaveBeenCalledWith("selection");
  });
});
