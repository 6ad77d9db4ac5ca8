/** SQLite, each phone and the browser report a full disk only in their own words. */
export function isStorageFull(error: unknown): boolean {
  return /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space|QuotaExceeded/i.test(
    String(error),
  );
}
