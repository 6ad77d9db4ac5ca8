import { openSqlJs } from '../sqlJsConnection';

const databases = new Map();

export async function openDatabaseAsync(name: string) {
  if (!databases.has(name)) databases.set(name, await openSqlJs());
  return Object.assign(databases.get(name), { closeAsync: async () => {} });
}

export function resetStandIn() {
  databases.clear();
}
