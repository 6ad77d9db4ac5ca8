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
