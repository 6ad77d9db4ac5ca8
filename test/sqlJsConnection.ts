import initSqlJs, { type SqlJsStatic, type SqlValue } from 'sql.js';

let engine: Promise<SqlJsStatic> | undefined;

/** Real SQLite in memory, with the methods of expo-sqlite's database. */
export async function openSqlJs(bytes?: Uint8Array) {
  const { Database } = await (engine ??= initSqlJs());
  let sqlite = new Database(bytes && new Uint8Array(bytes));

  /** Opening a database again forgets its pragmas. */
  function keepingPragmas<Value>(reopen: () => Value): Value {
    const foreignKeys = sqlite.exec('PRAGMA foreign_keys')[0]?.values[0]?.[0];
    const result = reopen();
    sqlite.exec(`PRAGMA foreign_keys = ${foreignKeys}`);
    return result;
  }

  function isInTransactionSync() {
    try {
      sqlite.exec('BEGIN; ROLLBACK');
      return false;
    } catch {
      return true;
    }
  }

  return {
    get sqlite() {
      return sqlite;
    },
    async execAsync(sql: string) {
      sqlite.exec(sql);
    },
    async getAllAsync<Row>(sql: string, parameters: unknown[] = []): Promise<Row[]> {
      const statement = sqlite.prepare(sql, parameters as SqlValue[]);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    isInTransactionSync,
    isInTransactionAsync: async () => isInTransactionSync(),
    serializeAsync: async () => keepingPragmas(() => sqlite.export()),
    replaceWith(replacement: Uint8Array) {
      keepingPragmas(() => {
        sqlite.close();
        sqlite = new Database(replacement);
      });
    },
  };
}
