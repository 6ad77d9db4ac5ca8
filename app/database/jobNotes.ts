import type { DayRange } from '@/domain/calendar';
import type { ChangeOrder, DailyNote, PunchItem } from '@/domain/records/jobNotes';
import type { Db } from './schema';

export type JobNoteTable = 'dailyNote' | 'punchItem' | 'changeOrder';

export async function deleteJobNote(db: Db, table: JobNoteTable, id: string): Promise<void> {
  await db.deleteFrom(table).where('id', '=', id).execute();
}

export async function findNote(db: Db, id: string): Promise<DailyNote | null> {
  return (await db.selectFrom('dailyNote').selectAll().where('id', '=', id).executeTakeFirst()) ?? null;
}

export function listNotes(db: Db, jobId: string, { start, end }: DayRange): Promise<DailyNote[]> {
  return db
    .selectFrom('dailyNote')
    .selectAll()
    .where('jobId', '=', jobId)
    .where((where) => where.between('date', start, end))
    .orderBy('date')
    .orderBy('createdAt')
    .execute();
}

export async function putNote(db: Db, note: DailyNote): Promise<void> {
  await db.replaceInto('dailyNote').values(note).execute();
}

export async function findPunchItem(db: Db, id: string): Promise<PunchItem | null> {
  return (await db.selectFrom('punchItem').selectAll().where('id', '=', id).executeTakeFirst()) ?? null;
}

export function listPunchItems(db: Db, jobId: string): Promise<PunchItem[]> {
  return db.selectFrom('punchItem').selectAll().where('jobId', '=', jobId).orderBy('createdAt').execute();
}

export async function putPunchItem(db: Db, item: Omit<PunchItem, 'done'>): Promise<void> {
  await db
    .replaceInto('punchItem')
    .values({ ...item, done: item.doneAt !== null })
    .execute();
}

export async function findChangeOrder(db: Db, id: string): Promise<ChangeOrder | null> {
  return (await db.selectFrom('changeOrder').selectAll().where('id', '=', id).executeTakeFirst()) ?? null;
}

export function listChangeOrders(db: Db, jobId: string): Promise<ChangeOrder[]> {
  return db.selectFrom('changeOrder').selectAll().where('jobId', '=', jobId).orderBy('number').execute();
}

export async function putChangeOrder(db: Db, order: ChangeOrder): Promise<void> {
  await db
    .replaceInto('changeOrder')
    .values({ ...order, photoIds: JSON.stringify(order.photoIds) })
    .execute();
}

/** A number that a kept report carries is not given again, even after its change order is deleted. */
export async function nextChangeOrderNumber(db: Db, jobId: string): Promise<number> {
  const used = await db
    .selectFrom('report')
    .select('changeOrderNumber as number')
    .where('jobId', '=', jobId)
    .union(db.selectFrom('changeOrder').select('number').where('jobId', '=', jobId))
    .execute();
  return Math.max(0, ...used.map(({ number }) => number ?? 0)) + 1;
}
