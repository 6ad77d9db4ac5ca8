import type { Page } from '@playwright/test';

export type FolderFiles = Map<string, Uint8Array>;

const NAME = 'Backups';

/** No script can drive the browser's folder dialog, so the page's next one gives a folder in its private storage. */
export function answerFolderPicker(page: Page): Promise<void> {
  return page.evaluate((name) => {
    const { showDirectoryPicker } = window;
    Object.assign(window, {
      async showDirectoryPicker() {
        Object.assign(window, { showDirectoryPicker });
        return (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
      },
    });
  }, NAME);
}

export async function fillPickedFolder(page: Page, files: FolderFiles): Promise<void> {
  for (const [path, bytes] of files) {
    const file = { path: `${NAME}/${path}`, uri: `data:;base64,${Buffer.from(bytes).toString('base64')}` };
    await page.evaluate(async ({ path, uri }) => {
      const [name = '', ...parents] = path.split('/').reverse();
      const parent = await parents.reduceRight(
        async (above, child) => (await above).getDirectoryHandle(child, { create: true }),
        navigator.storage.getDirectory(),
      );
      const handle = await parent.getFileHandle(name, { create: true });
      await (await fetch(uri)).body?.pipeTo(await handle.createWritable());
    }, file);
  }
}

/** Everything in the picked folder, or in another in the page's private storage that the app is not changing. */
export async function readFolder(page: Page, folderPath = NAME): Promise<FolderFiles> {
  const files = await page.evaluate(async (names) => {
    let top = await navigator.storage.getDirectory();
    for (const name of names) top = await top.getDirectoryHandle(name);
    const found: [string, string][] = [];
    const queue = [{ path: '', folder: top }];
    for (const { path, folder } of queue) {
      for await (const entry of folder.values()) {
        if (entry instanceof FileSystemDirectoryHandle)
          queue.push({ path: `${path}${entry.name}/`, folder: entry });
        if (!(entry instanceof FileSystemFileHandle)) continue;
        const reader = new FileReader();
        reader.readAsDataURL(await entry.getFile());
        await new Promise((resolve) => reader.addEventListener('load', resolve));
        found.push([path + entry.name, String(reader.result).replace(/^[^,]*,/, '')]);
      }
    }
    return found;
  }, folderPath.split('/'));
  return new Map(files.map(([path, base64]) => [path, Buffer.from(base64, 'base64')]));
}
