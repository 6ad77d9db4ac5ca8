import type { ColumnType } from 'kysely';

/** A record's table. Its lists and objects are written as JSON text, and come back parsed. */
export type TableOf<Row> = {
  [Name in keyof Row]: Row[Name] extends object ? ColumnType<Row[Name], string, string> : Row[Name];
};

/** The columns that SQLite cannot hold as they are. Reading goes by name alone, in any table. */
export type ColumnKinds = Record<string, 'boolean' | 'json'>;
