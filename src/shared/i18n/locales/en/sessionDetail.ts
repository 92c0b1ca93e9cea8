export const sessionDetail = {
  title: "Evaluation",
  sharePdf: "Share PDF",
  sharePdfShort: "PDF",
  shareFailed: "Couldn’t share the PDF",
  wait: {
    title: "Don’t erase or hand back this device yet",
    offline: "The store hasn’t confirmed this record. Connect to Wi-Fi and it uploads by itself.",
    uploading: "The store doesn’t have all of this record yet. Keep the app open while it uploads.",
    failed: "The store doesn’t have all of this record. The reason is below.",
    photoMissing:
      "The store has this record without a photo. Ask a manager to remove that photo in the portal, then sync.",
    otherRecords: "The store has this record, but another one on this device isn’t uploaded.",
    outOfScopeRecords: "$t(sessionDetail.wait.otherRecords) $t(sync.outOfScopeMessage)",
  },
  saved: {
    title: "Record saved as No. {{recordNumber}}",
    message: "The store has the record, and nothing is left to upload. $t(sync.removeStoreDataHint)",
  },
  remote: {
    title: "From the store’s records",
    message: "This evaluation isn’t stored on this device.",
  },
};
