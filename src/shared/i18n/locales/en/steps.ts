export const steps = {
  progress: "Step {{stepNumber}} of {{stepCount}}",
  saveAndExit: "Save and exit",
  chooseResult: "Choose a result to continue",
  yourResult: "Your result",
  note: "Note",
  notePlaceholder: "Add a note",
  noteNotSaved: "Your last change to the note isn’t saved",
  readingsNotSaved: "The readings aren’t saved",
  menu: {
    open: "More options",
    editDetails: "Edit device details",
    controlsToTop: "Move controls to top",
    controlsToBottom: "Move controls to bottom",
  },
  instructions: {
    host_device: {
      display: "Look for dead pixels, lines, tint and burn-in on each colour.",
      touch: "Sweep the grid, then pinch and swipe.",
      battery: "Plug in a charger, then unplug it. The state below should follow.",
      camera: "Photograph a card with each camera. Keep people out of the picture.",
      audio: "Turn the volume up and remove headsets. Play each tone, then record and listen back.",
      motion: "Tilt the device in every direction, then shake it.",
      buttons: "Press each button and mark what you find. Power locks the phone: keep its owner nearby.",
      connectivity: "Check the state of each connection. Leave Wi-Fi on when you finish.",
    },
    other_device: {
      display:
        "On the other device, look for burn-in, dead pixels, lines and tint on a white and a dark screen. Then turn the brightness down and up.",
      touch: "On the other device, drag an icon across the whole screen, then pinch and swipe.",
      battery: "Plug in the other device, then unplug it. Its battery icon should follow.",
      camera:
        "Try both cameras in the other device’s camera app. Then photograph its front and back with this one. Keep people out of the picture.",
      audio: "On the other device, play a ringtone, listen to a call, then record and play a voice memo.",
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
