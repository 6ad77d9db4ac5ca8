/** Where a restore keeps what it has set aside, in app storage. */
export const SET_ASIDE_FOLDER = 'restore';

// On phones the databases are in app storage too.
const OUR_OWN_FOLDERS = ['sqlite', SET_ASIDE_FOLDER];

/** One name in a path, with nothing that a file system or a URI could read as a way out. */
export const isPlainName = (name: string) => /^[^./\\%:\x00-\x20][^/\\%:\x00-\x1f]*$/.test(name);

/** Whether a restored record may name this path: a file in app storage, and none of the app's own. */
export function isStoredPath(path: string): boolean {
  // Through upper case too, which folds letters as a drive that ignores case does.
  const names = path.toUpperCase().toLowerCase().split('/');
  return names.every(isPlainName) && !OUR_OWN_FOLDERS.includes(names[0] ?? '') && /\.\w+$/.test(path);
}
