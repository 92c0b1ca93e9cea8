export const menu = {
  title: "Menu",
  active: "Paired",
  revoked: "Unpaired by store",
  pairedAs: "Paired as",
  pairedOn: "Paired on",
  appVersion: "App version",
  pairingKind: {
    customer_device: "Customer’s device",
    store_unit: "Store test unit",
  },
  controls: "Position of the main buttons",
  controlsPlacement: {
    bottom: "Bottom",
    top: "Top",
  },
  unpair: "Unpair",
  unpairHint: "Removes all store data from this device.",
};
