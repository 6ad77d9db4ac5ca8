// iOS words its errors in the app's language.
const FULL =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space|QuotaExceeded|\bespacio\b/i;

/** SQLite, each phone and the browser report a full disk only in their own words. */
export function isStorageFull(error: unknown): boolean {
  return FULL.test(String(error));
}
