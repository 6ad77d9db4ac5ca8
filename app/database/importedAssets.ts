import { idList } from './photos';
import type { Db } from './schema';

/** The photos that were imported under any of these ids of the photo library. */
export function listImportedAssets(db: Db, assetIds: readonly string[]) {
  return db
    .selectFrom('photo')
    .select(['sourceAssetId', 'takenAt'])
    .where('sourceAssetId', 'in', idList(assetIds))
    .execute();
}
