import { aJob, aPhoto } from '@test/records';
import { seed } from '@test/seed';
import { database } from '@/database/connection';
import { files } from '@/device/files';
import { findPhotoToMark } from './markPhoto';

test('a photo whose file is missing or damaged cannot be marked', async () => {
  const missing = aPhoto({ jobId: 'job', width: 4, height: 3, sha256: 'a', sizeBytes: 1 });
  const damaged = aPhoto({ jobId: 'job' });
  await seed({ job: [aJob({ id: 'job' })], photo: [missing, damaged] });
  await files.write(damaged.filePath, 'not a picture');
  for (const { id } of [missing, damaged]) expect(await findPhotoToMark(database(), id)).toBe('unreadable');
});
