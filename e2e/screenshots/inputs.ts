export const TYPICAL_INPUTS = {
  storeName: "Harbor Street Buyback",
  technicianName: "Maya Chen",
  deviceLabel: "iPhone 14 Pro 256 GB",
  serial: "004400001234564",
  customerRef: "T-20417",
  note: "Dead zone on the right edge",
  offer: "320",
};

export type Inputs = typeof TYPICAL_INPUTS;

function repeatToLength(text: string, length: number): string {
  return `${"".padEnd(length - 1, text)}W`;
}

export const LONGEST_INPUTS: Inputs = {
  storeName: repeatToLength("Harbor Street Wholesale Buyback and Refurbishment Warehouse ", 100),
  technicianName: repeatToLength("Maximiliana Wolfeschlegelsteinhausen-Montgomery ", 60),
  deviceLabel: repeatToLength("Samsung Galaxy Z Fold6 Special Edition 1 TB Crafted Black ", 60),
  serial: "W".repeat(20),
  customerRef: "W".repeat(40),
  note: repeatToLength("The right edge ignores touches below the volume buttons, also without the case. ", 500),
  offer: "100000",
};
