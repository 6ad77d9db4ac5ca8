import initSqlJs from 'sql.js';

let engine;

/** Real SQLite in memory, with the methods of expo-sqlite's database. */
export async function openSqlJs(bytes?: Uint8Array) {
  const { Database } = await (engine ??= initSqlJs());
  const sqlite = new Database(bytes);

  return {
    sqlite,
    async execAsync(sql: string) {
      sqlite.exec(sql);
    },
    async getAllAsync(sql: string, parameters = []) {
      const statement = sqlite.prepare(sql, parameters);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } finally {
        statement.free();
      }
    },
    async isInTransactionAsync() {
      try {
        sqlite.exec('BEGIN; ROLLBACK');
        return false;
      } catch {
        return true;
      }
    },
    async serializeAsync() {
      // Exporting reopens the database, which forgets its pragmas.
      const [[foreignKeys]] = sqlite.exec('PRAGMA foreign_keys')[0].values;
      const exported = sqlite.export();
      sqlite.exec(`PRAGMA foreign_keys = ${foreignKeys}`);
      return exported;
    },
  };
}
