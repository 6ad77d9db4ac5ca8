export interface System {
  /** Takes over Android's back button until the returned function is called. */
  interceptBack(onBack: () => void): () => void;
  /** Makes the keyboard, pickers and share sheet match the app's theme. */
  applyTheme(theme: 'system' | 'light' | 'dark'): void;
  /** Opens this app's page in the phone's settings. Null where no app may, as in a browser. */
  openSettings: (() => Promise<void>) | null;
}
