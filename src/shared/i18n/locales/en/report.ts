export const report = {
  title: "Device evaluation report",
  recordNumber: "No. {{recordNumber}}",
  noRecordNumber: "No record number yet",
  recordId: "Record ID {{id}}",
  timeZone: "Time zone",
  notRecorded: "Not recorded",
  noOffer: "No grade or offer",
  otherDevice: "Another device was used to record this evaluation, so it has no readings from the device above.",
  column: {
    step: "Check",
    result: "Result",
    observations: "Notes and readings",
  },
  noPhoto: "No photo taken",
  photoUnavailable: "Photo taken, but not available for this copy",
  disclaimer: {
    withOffer:
      "This report records a technician’s observations and an offer. It is not a receipt or proof of purchase.",
    withoutOffer:
      "This report records a technician’s observations. It is not an offer, a receipt or proof of purchase.",
  },
  signature: {
    technician: "Technician’s signature",
    customer: "Customer’s signature",
    date: "Date",
  },
};
