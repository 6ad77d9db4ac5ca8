import type { CrewMember } from '@/domain/records/time';
import { compareNames } from '@/domain/text';
import type { Db } from './schema';

/** Everyone, inactive people too, by name. */
export async function listCrew(db: Db): Promise<CrewMember[]> {
  const crew = await db.selectFrom('crewMember').selectAll().execute();
  return crew.sort((a, b) => compareNames(a.name, b.name));
}

export async function findCrewMember(db: Db, id: string): Promise<CrewMember | null> {
  return (await db.selectFrom('crewMember').selectAll().where('id', '=', id).executeTakeFirst()) ?? null;
}

export async function putCrewMember(db: Db, { createdAt, ...member }: CrewMember): Promise<void> {
  await db
    .insertInto('crewMember')
    .values({ ...member, createdAt })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(member))
    .execute();
}

export async function hasEntries(db: Db, crewId: string): Promise<boolean> {
  return Boolean(
    await db.selectFrom('timeEntry').select('id').where('crewId', '=', crewId).limit(1).executeTakeFirst(),
  );
}

/** The schema refuses this for anyone with an entry. */
export async function deleteCrewMember(db: Db, id: string): Promise<void> {
  await db.deleteFrom('crewMember').where('id', '=', id).execute();
}
