export interface SystemInfo {
  /** Make and model as the system reports them, such as "Apple iPhone 14 Pro". */
  modelName: string | null;
  appVersion: string;
  /** The year in which this binary was built. A device clock before it is wrong. */
  buildYear: number;
  /** ISO 639 codes of the user's languages, most preferred first. */
  languageCodes: string[];
  /** ISO 3166 code of the user's region. */
  regionCode: string | null;
  /** Returns a lower-case UUID that identifies this device and survives a reinstall. */
  getDeviceId(): Promise<string>;
  generateUuid(): string;
  /** Returns the uncorrected device clock in epoch milliseconds. */
  getTimeMs(): number;
}
