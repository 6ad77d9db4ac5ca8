interface Tabs {
  /** Whether the database would not open because another tab has it. */
  isHeldByAnother(error: unknown): boolean;
  /** A browser's SQLite does not recover from that without a reload. */
  reload(): void;
}

/** A phone runs one copy of the app. */
export const tabs: Tabs | null = null;
