import type { Connection } from './driver';

const PAGE = 2000;

/** Reads a whole table a page at a time, since turning many rows into objects blocks JavaScript. */
export async function readInPages<Row>(
  connection: Connection,
  columns: string,
  table: string,
  filter = 'TRUE',
): Promise<Row[]> {
  const rows: (Row & { position: number })[] = [];
  for (;;) {
    const page = await connection.getAllAsync<Row & { position: number }>(
      `SELECT _rowid_ AS position, ${columns} FROM ${table} WHERE _rowid_ > ? AND ${filter} ORDER BY _rowid_ LIMIT ${PAGE}`,
      [rows.at(-1)?.position ?? 0],
    );
    rows.push(...page);
    if (page.length < PAGE) return rows;
  }
}
