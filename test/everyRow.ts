import { sql } from 'kysely';
import type { Db } from '@/database/schema';

/** All the rows of all the tables, whatever tables there are. */
export async function everyRow(db: Db): Promise<Record<string, unknown[]>> {
  const tables = await sql<{ name: string }>`SELECT name FROM sqlite_master WHERE type = 'table'`.execute(db);
  const rows: Record<string, unknown[]> = {};
  for (const { name } of tables.rows)
    rows[name] = (await sql`SELECT * FROM ${sql.table(name)}`.execute(db)).rows;
  return rows;
}
