import type { Page } from '@playwright/test';
import { insertRecords, type Records } from '@test/records';
import { openSqlJs } from '@test/sqlJsConnection';
import { createDb } from '@/database/driver';
import { migrate } from '@/database/migrate';

export async function buildDatabase(records: Records): Promise<Uint8Array> {
  const connection = await openSqlJs();
  await migrate(connection);
  await createDb(connection)
    .transaction()
    .execute((db) => insertRecords(db, records));
  return connection.serializeAsync();
}

/** Leaves the app for a page of the same origin, which lets go of the database. */
export const closeApp = (page: Page) => page.goto('/metadata.json');

const CHUNK_BYTES = 8_000_000;

/** In parts, since one large message closes the connection to the browser. */
async function sendToPage(page: Page, bytes: Uint8Array) {
  const parts = [];
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    const base64 = Buffer.from(bytes.subarray(start, start + CHUNK_BYTES)).toString('base64');
    parts.push(await page.evaluateHandle((text) => Uint8Array.fromBase64(text), base64));
  }
  return parts;
}

/** Reads the database, after replacing it if bytes are given. expo-sqlite keeps it behind a 4 KB header. */
async function swapDatabase(page: Page, replacement?: Uint8Array) {
  await closeApp(page);
  return page.evaluate(
    async (parts) => {
      const HEADER = 4096;
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for await (const handle of pool.values()) {
        const file = await handle.getFile();
        if (!(await file.slice(0, 512).text()).includes('/records.db\0')) continue;
        if (!parts) return new Uint8Array(await file.slice(HEADER).arrayBuffer()).toBase64();
        // The app's worker holds the file for a moment after its page has gone.
        let stream;
        while (!(stream = await handle.createWritable({ keepExistingData: true }).catch(() => null))) {
          await new Promise((resolve) => setTimeout(resolve, 20));
        }
        await stream.truncate(HEADER);
        await stream.write({ type: 'write', position: HEADER, data: new Blob(parts) });
        return stream.close();
      }
      throw new Error('The app has not made its database yet');
    },
    replacement && (await sendToPage(page, replacement)),
  );
}

async function writeFiles(page: Page, files: Record<string, Uint8Array | string>) {
  for (const [path, content] of Object.entries(files)) {
    await page.evaluate(
      async ([names, base64]) => {
        let folder = await navigator.storage.getDirectory();
        for (const name of names.slice(0, -1))
          folder = await folder.getDirectoryHandle(name, { create: true });
        const stream = await (await folder.getFileHandle(names.at(-1), { create: true })).createWritable();
        await stream.write(Uint8Array.fromBase64(base64));
        await stream.close();
      },
      [['files', ...path.split('/')], Buffer.from(content).toString('base64')],
    );
  }
}

/** Opens the app on a phone that already holds these records (or this database) and files. */
export async function openApp(
  page: Page,
  records: Records | Uint8Array = {},
  { files = {}, path = '/' } = {},
) {
  await page.goto('/');
  await page.getByRole('heading').first().waitFor();
  await swapDatabase(page, records instanceof Uint8Array ? records : await buildDatabase(records));
  await writeFiles(page, files);
  await page.goto(path);
  await page.getByRole('heading').first().waitFor();
}

/** Closes the app, and gives a copy of its database to query. */
export async function readDatabase(page: Page) {
  return createDb(await openSqlJs(Buffer.from(await swapDatabase(page), 'base64')));
}
