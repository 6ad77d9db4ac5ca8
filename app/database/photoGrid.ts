import { sql } from 'kysely';
import type { Day } from '@/domain/calendar';
import type { DayCount } from '@/domain/photos/gridRows';
import type { Photo, PhotoCategory } from '@/domain/records/photo';
import type { Db } from './schema';

export interface PhotoFilter {
  jobId: string;
  category?: PhotoCategory;
  favoritesOnly?: boolean;
}

function selectFiltered(db: Db, { jobId, category, favoritesOnly = false }: PhotoFilter) {
  return (
    db
      .selectFrom('photo')
      .where((where) => where.and({ jobId, state: 'ready', category }))
      // A literal, so that SQLite sees that the favorites' own index applies.
      .$if(favoritesOnly, (query) => query.where(sql<boolean>`favorite = 1`))
  );
}

// The order filed breaks ties. Every index ends in it, so none of these queries sorts.
const selectInOrder = (db: Db, filter: PhotoFilter, direction: 'asc' | 'desc') =>
  selectFiltered(db, filter)
    .orderBy('takenOn', direction)
    .orderBy('takenAt', direction)
    .orderBy(sql`rowid`, direction);

/** The latest days that have photos, newest first. */
export function countPhotosByDay(db: Db, filter: PhotoFilter, mostDays: number): Promise<DayCount[]> {
  return selectFiltered(db, filter)
    .select(({ fn }) => ['takenOn as day', fn.countAll<number>().as('count')])
    .groupBy('takenOn')
    .orderBy('takenOn', 'desc')
    .limit(mostDays)
    .execute();
}

/** A stretch of the grid, which runs from the newest photo to the oldest. */
export async function listPhotoStretch(db: Db, filter: PhotoFilter, start: number, length: number) {
  const photos: Photo[] = await selectInOrder(db, filter, 'desc')
    .selectAll()
    .limit(length)
    .offset(start)
    .execute();
  return { start, photos };
}

export async function listPhotoIdsOn(db: Db, filter: PhotoFilter, day: Day): Promise<string[]> {
  const rows = await selectFiltered(db, filter).select('id').where('takenOn', '=', day).execute();
  return rows.map(({ id }) => id);
}

/** The photos on either side of one in the grid. */
export async function findNeighbors(db: Db, filter: PhotoFilter, photoId: string) {
  const place = sql`takenOn, takenAt, rowid`;
  const nearest = async (side: '>' | '<') => {
    const row = await selectInOrder(db, filter, side === '>' ? 'asc' : 'desc')
      .select('id')
      .where(sql`(${place})`, side, sql`(select ${place} from photo where id = ${photoId})`)
      .limit(1)
      .executeTakeFirst();
    return row?.id;
  };
  return { previousId: await nearest('>'), nextId: await nearest('<') };
}
