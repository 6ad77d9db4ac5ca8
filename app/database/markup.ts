import type { MarkupShape } from '@/domain/records/markup';
import type { Db } from './schema';

export async function updateMarkup(db: Db, photoId: string, shapes: readonly MarkupShape[]): Promise<void> {
  await db
    .updateTable('photo')
    .set({ markup: JSON.stringify(shapes) })
    .where('id', '=', photoId)
    .execute();
}
