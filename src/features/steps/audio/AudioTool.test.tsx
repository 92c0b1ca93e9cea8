import { act, screen } from "@testing-library/react-native";
import { pressButton } from "../../../../test/renderApp";
import { renderStep, setInForeground } from "../../../../test/renderStep";

jest.useFakeTimers();

describe.each([
  ["speaker", "Play speaker tone", "wasSpeakerTonePlayed", /tone didn’t play/],
  ["earpiece", "Play earpiece tone", "wasEarpieceTonePlayed", /tone didn’t play/],
  ["microphone", "Record 5 seconds", "wasRecordingPlayed", /Recording failed/],
])("the %s check", (expectedAction, buttonName, readingKey, expectedError) => {
  test("saves a reading and no sub-result when it ends", async () => {
    const { device, expectSaved } = await renderStep("audio");
    await pressButton(buttonName);
    expect(device.audio.getActiveAction()).toBe(expectedAction);

    await act(() => device.audio.finishAction());
    await pressButton("Back");

    await expectSaved("readings", { [readingKey]: true });
    await expectSaved("subResults", {});
  });

  test("shows a failure until the next attempt", async () => {
    const { device } = await renderStep("audio");
    await pressButton(buttonName);

    await act(() => device.audio.failAction(new Error("Audio session is busy")));
    expect(screen.getByText(expectedError)).toBeOnTheScreen();

    await pressButton(buttonName);
    expect(screen.queryByText(expectedError)).toBeNull();
  });
});

test("does not show Played beside the failure of a repeated check", async () => {
  const { device } = await renderStep("audio", { savedReadings: { wasSpeakerTonePlayed: true } });
  await pressButton("Play speaker tone");

  await act(() => device.audio.failAction(new Error("Audio session is busy")));

  expect(screen.queryByText("Played")).toBeNull();
});

test("shows the level and the remaining time, and then the playback", async () => {
  const { device } = await renderStep("audio");
  await pressButton("Record 5 seconds");

  await act(() => device.audio.emitProgress({ elapsedMs: 2_100, level: 0.6 }));
  expect(screen.getByText("3 s left")).toBeOnTheScreen();
  expect(screen.getByLabelText("Microphone level, peak 60%")).toBeOnTheScreen();

  await act(() => device.audio.startPlayback());
  expect(screen.getByText("Playing…")).toBeOnTheScreen();
});

test.each(["Stop", "Back"])("aborts the recording on %s", async (buttonName) => {
  const { device } = await renderStep("audio");
  await pressButton("Record 5 seconds");

  await pressButton(buttonName);

  expect(device.audio.getActiveAction()).toBeNull();
});

test("aborts the recording on background, and neither resumes nor counts it", async () => {
  const { device } = await renderStep("audio");
  await pressButton("Record 5 seconds");

  await setInForeground(device, false);
  await setInForeground(device, true);

  expect(device.audio.getActiveAction()).toBeNull();
  expect(screen.queryByText("Played")).toBeNull();
});

test("plays a tone while the microphone is blocked", async () => {
  const { device } = await renderStep("audio", {
    prepare: (services) => services.device.permissions.setStatus("microphone", "blocked"),
  });

  await pressButton("Play earpiece tone");

  expect(device.audio.getActiveAction()).toBe("earpiece");
});
