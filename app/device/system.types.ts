export interface System {
  /** Takes over Android's back button until the returned function is called. */
  interceptBack(onBack: () => void): () => void;
  /** Makes the keyboard, pickers and share sheet match the app's theme. */
  applyTheme(theme: 'system' | 'light' | 'dark'): void;
  /** Tells a browser's screen reader which language the page is in. */
  applyLanguage?(language: string): void;
  /** Opens this app's page in the phone's settings, or on Android the location switch. Null in a browser. */
  openSettings: ((page?: 'location') => Promise<void>) | null;
}
