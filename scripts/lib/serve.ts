import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Serves an exported web build to this machine only, on a free port unless one is given. */
export async function serveBuild(folder = 'dist/web', port = 0) {
  const server = createServer(sirv(folder, { single: true, etag: true, dotfiles: true })).listen(
    port,
    '127.0.0.1',
  );
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
