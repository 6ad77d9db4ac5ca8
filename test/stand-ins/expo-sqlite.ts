import { openSqlJs } from '../sqlJsConnection';

/** The database files on the phone, by name. */
export const databases = new Map();

const closing = (connection, close = () => {}) =>
  Object.assign(connection, { closeAsync: async () => close() });

async function openInMemory(bytes?: Uint8Array) {
  const connection = await openSqlJs(bytes);
  return closing(connection, () => connection.sqlite.close());
}

/** sql.js has one connection to a file. So a second one's read transaction goes to a copy, as if under WAL. */
function secondConnectionTo(file) {
  let target = file;
  return {
    async execAsync(sql: string) {
      if (!sql.endsWith('BEGIN')) return target.execAsync(sql);
      while (file.isInTransactionSync()) await new Promise((resolve) => setTimeout(resolve));
      target = await openSqlJs(await file.serializeAsync());
    },
    getAllAsync: (sql, parameters) => target.getAllAsync(sql, parameters),
    isInTransactionAsync: () => target.isInTransactionAsync(),
    serializeAsync: () => target.serializeAsync(),
    replaceWith: (bytes) => target.replaceWith(bytes),
    closeAsync: async () => target !== file && target.sqlite.close(),
  };
}

export async function openDatabaseAsync(name: string, { useNewConnection = false } = {}) {
  if (name === ':memory:') return openInMemory();
  if (!databases.has(name)) databases.set(name, await openSqlJs());
  return useNewConnection ? secondConnectionTo(databases.get(name)) : closing(databases.get(name));
}

export async function deserializeDatabaseAsync(bytes: Uint8Array) {
  const WAL = 2;
  if (bytes[18] === WAL) throw new Error('unable to open database file');
  return openInMemory(bytes);
}

export async function backupDatabaseAsync({ sourceDatabase, destDatabase }) {
  if (await destDatabase.isInTransactionAsync()) throw new Error('destination database is in use');
  destDatabase.replaceWith(await sourceDatabase.serializeAsync());
}

export async function deleteDatabaseAsync(name: string) {
  databases.delete(name);
}

export function resetStandIn() {
  databases.clear();
}
