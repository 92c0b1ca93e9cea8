import { fireEvent, screen } from "@testing-library/react-native";
import { renderComponent } from "../../../test/renderComponent";
import { PhotoViewer } from "./PhotoViewer";

async function renderPhoto() {
  await renderComponent(<PhotoViewer uri="file:///photos/rear.jpg" title="Rear camera" onClose={jest.fn()} />);
  return screen.getByLabelText("Rear camera");
}

test("does not cache the photo", async () => {
  expect(await renderPhoto()).toHaveProp("cachePolicy", "none");
});

test("points to the portal when the photo fails to load", async () => {
  await fireEvent(await renderPhoto(), "error", { nativeEvent: { error: "File not found" } });

  expect(screen.getByRole("alert")).toHaveTextContent(/store portal/);
});
