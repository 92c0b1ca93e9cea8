import { render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { App } from "../App";
import type { TestPhone, TestServices } from "./testPhone";

/**
 * Launches the whole app on `phone`. Services that prepared its data stop syncing first, and can still read the
 * database for assertions.
 */
export async function renderApp(phone: TestPhone | TestServices) {
  if ("backgroundTasks" in phone) {
    await phone.backgroundTasks.stopTasks();
  }
  const { connection, device, syncApi } = phone;
  return render(<App dependencies={{ device, syncApi, openDatabase: async () => connection }} />);
}

function isPointerBlocked(element: ReturnType<typeof screen.getByRole>): boolean {
  const { pointerEvents } = StyleSheet.flatten(element.props.style) ?? {};
  return pointerEvents === "none" || (element.parent !== null && isPointerBlocked(element.parent));
}

/** Waits until a button is enabled and no `DoubleTapGuard` blocks it, and presses it. */
export async function pressButton(name: string | RegExp) {
  const button = await waitFor(() => {
    const candidate = screen.getByRole("button", { name, disabled: false });
    expect(isPointerBlocked(candidate)).toBe(false);
    return candidate;
  });
  await userEvent.press(button);
}

export async function chooseOption(name: string) {
  await userEvent.press(await screen.findByRole("radio", { name }));
}

/** Replaces the text of the field named `label`, as a paste does. */
export async function enterText(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
