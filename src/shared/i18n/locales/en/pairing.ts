export const pairing = {
  tagline: "Guided checks for the trade-in counter",
  title: "Pair with your store",
  message: "Enter the code shown in the store portal.",
  renewalTitle: "Pair again",
  renewalMessage: "Enter a new code from the same store, and this device’s evaluations upload.",
  code: "Pairing code",
  technicianName: "Technician name",
  technicianNamePlaceholder: "Your name",
  submit: "Pair device",
  noConnection: "No connection – pairing needs internet",
  checkDate: "This device’s date is set to {{deviceYear}}. Correct it in Settings, then try again.",
  failed: "Couldn’t pair",
  alreadyPaired: "Already paired with {{storeName}}",
  unpaired: {
    running: "Removing store data…",
    title: "Store data removed",
    message: "No records, photos or sign-in remain on this device. You can uninstall Gradebench now.",
    reminderTitle: "Buying this device?",
    reminderMessage:
      "Have the customer sign out of their Apple or Google account before it is erased, or it stays locked.",
    failedTitle: "Some store data is left",
    failedMessage:
      "The records are removed, but some files couldn’t be deleted. Try again before this device leaves the counter.",
  },
};
