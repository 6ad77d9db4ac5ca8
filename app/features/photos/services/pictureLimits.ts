import { files } from '@/device/files';
import { pictures } from '@/device/pictures';
import { LIMITS } from '@/domain/limits';
import { megapixelsOf } from '@/domain/photos/pictureSize';

/** Answers without decoding the picture. Throws when the file is not one. */
export async function isTooLarge(sourceUri: string): Promise<boolean> {
  return (
    (await files.openSource(sourceUri)).size > LIMITS.pictureMegabytes * 1_000_000 ||
    megapixelsOf(await pictures.measure(sourceUri)) > LIMITS.pictureMegapixels
  );
}
