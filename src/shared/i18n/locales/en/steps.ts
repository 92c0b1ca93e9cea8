export const steps = {
  progress: "Step {{stepNumber}} of {{stepCount}}",
  saveAndExit: "Save and exit",
  chooseResult: "Choose a result to continue",
  yourResult: "Your result",
  note: "Note",
  notePlaceholder: "Add a note",
  noteNotSaved: "Your last change to the note isn’t saved",
  readingsNotSaved: "The step’s readings aren’t saved",
  menu: {
    open: "More options",
    editDetails: "Edit device details",
    controlsToTop: "Move controls to top",
    controlsToBottom: "Move controls to bottom",
  },
  instructions: {
    host_device: {
      display: "Look for dead pixels, lines, tint and burn-in on each colour.",
      touch: "Sweep the whole grid, then pinch and swipe.",
      battery: "Plug in a charger, then unplug it. The state below should follow.",
      camera: "Photograph a card or the counter with each camera. Keep people out of the picture.",
      audio: "Play each tone, then record and listen back.",
      motion: "Tilt the device in every direction, then shake it.",
      buttons: "Press each button and mark what you find. Power locks the phone: keep its owner nearby.",
      connectivity: "Check what the system reports for each radio. Leave Wi-Fi on when you finish.",
    },
    other_device: {
      display:
        "On the other device, open a white and a dark screen. Look for dead pixels, lines, tint and burn-in, and change the brightness.",
      touch: "On the other device, drag an icon across the whole screen, then pinch and swipe.",
      battery: "Plug a charger into the other device, then unplug it. Its charging sign should follow.",
      camera:
        "Try both cameras in the other device’s camera app. Then photograph its front and back with this one. Keep people out of the picture.",
      audio:
        "On the other device, play a ringtone, listen to a call through the earpiece, then record a voice memo and play it back.",
      motion: "On the other device, turn on auto-rotate and turn it in every direction. The screen should follow.",
      buttons: "Press each button on the other device and mark what you find.",
      connectivity: "In the other device’s settings, check that Wi-Fi, cellular and Bluetooth turn on and connect.",
    },
  },
  suggestions: {
    display: {
      deadPixels: "Dead pixels",
      burnIn: "Burn-in",
      lines: "Lines",
      unevenTint: "Uneven tint",
    },
    touch: {
      deadZone: "Dead zone",
      ghostTouches: "Ghost touches",
      slowResponse: "Slow",
    },
    battery: {
      notCharging: "Won’t charge",
      loosePort: "Loose port",
      noCharger: "No charger",
    },
    camera: {
      blurry: "Blurry",
      spots: "Spots",
      crackedLens: "Cracked lens",
    },
    audio: {
      crackling: "Crackling",
      tooQuiet: "Too quiet",
      muffled: "Muffled",
      noSound: "No sound",
    },
    motion: {
      noResponse: "No response",
      drifts: "Drifts",
      erratic: "Jumps",
    },
    buttons: {
      stuck: "Stuck",
      loose: "Loose",
      intermittent: "Intermittent",
    },
    connectivity: {
      noSim: "No SIM",
      wifiDrops: "Wi-Fi drops",
      weakSignal: "Weak signal",
    },
  },
};
