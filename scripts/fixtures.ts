import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { everyRow } from '@test/everyRow';
import { memoryFolder, sha256 } from '@test/memoryFolder';
import { createDb } from '@/database/driver';
import { MIGRATIONS } from '@/database/migrations';
import { FORMAT } from '@/domain/backup/manifest';
import type { FolderFiles } from './lib/pickedFolder';
import { openNodePhone } from './lib/restorePoint';
import { sampleCompany } from './sample-company';

// Run with `npx tsx scripts/fixtures.ts` for each release that adds a migration or changes the backup format.
// It writes this version's folder only: those of released versions are never touched again.
const FOLDER = `test/fixtures/database-${MIGRATIONS.length}-backup-${FORMAT}`;

async function main() {
  const { records, files } = await sampleCompany('2027-01-06');
  const small = new Map<string, Uint8Array>();
  const hashes: Record<string, string> = {};
  for (const [path, picture] of Object.entries(files)) {
    const bytes = await sharp(picture).resize(16).toBuffer();
    small.set(path, bytes);
    hashes[path] = await sha256(bytes);
  }

  const backup: FolderFiles = new Map();
  const phone = await openNodePhone(memoryFolder(backup), (path) => small.get(path));
  const unmeasured = { width: null, height: null, sha256: null, sizeBytes: null };
  await phone.add({ ...records, photo: records.photo.map((photo) => ({ ...photo, ...unmeasured })) });
  await phone.backUp(Date.parse('2027-01-06T00:00Z'));

  const contents = { rows: await everyRow(createDb(phone.connection)), hashes };
  await rm(FOLDER, { recursive: true, force: true });
  for (const [path, bytes] of backup) {
    const target = join(FOLDER, path.replace(/^[^/]+/, 'backup'));
    await mkdir(dirname(target), { recursive: true });
    await writeFile(target, bytes);
  }
  await writeFile(join(FOLDER, 'records.db'), await phone.connection.serializeAsync());
  await writeFile(join(FOLDER, 'contents.json'), JSON.stringify(contents));
  console.log(`Wrote ${FOLDER}`);
}

void main();
