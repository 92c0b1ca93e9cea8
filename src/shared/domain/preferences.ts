export interface Preferences {
  /** Null follows the system language. */
  language: string | null;
  /** Places each screen's footer under its header, for a screen with a dead zone at the bottom. */
  areControlsAtTop: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = { language: null, areControlsAtTop: false };
