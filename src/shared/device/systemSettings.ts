export interface SystemSettings {
  /** Save first: iOS terminates the app when one of its permissions changes. */
  openAppSettings(): Promise<void>;
}
