export const common = {
  appName: "Gradebench",
  back: "Back",
  next: "Next",
  close: "Close",
  cancel: "Cancel",
  save: "Save",
  done: "Done",
  ok: "OK",
  notNow: "Not now",
  retry: "Try again",
  openSettings: "Open Settings",
  optional: "optional",
  loading: "Loading…",
  language: "Language",
  loadError: {
    title: "This didn’t load",
    message: "Your records are still on this device. Try again.",
  },
  renderError: {
    title: "Something went wrong",
    message: "What you recorded is saved on this device. Try again to carry on.",
  },
  photoViewer: {
    hint: "Pinch or double-tap to zoom",
    unavailable: "This photo can’t be opened here. Synced photos are in the store portal.",
  },
};
