import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

/**
 * Runs an HTTP/1 or HTTP/2 server on a free loopback port. `answer(request, body)` returns `[status, json, headers]`.
 * `file` writes a key for the settings to name, which `stop` removes.
 */
export async function serve(server, answer) {
  const sockets = new Set();
  const folder = mkdtempSync(join(tmpdir(), 'elevenfold-keys-'));
  server.on('connection', (socket) => sockets.add(socket));
  server.on('request', async (request, response) => {
    const body = await text(request).catch(() => null);
    if (body === null) return;
    const [status, json, headers] = await answer(request, body);
    response.writeHead(status, { 'content-type': 'application/json', ...headers }).end(json && JSON.stringify(json));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const sessions = new Set();
  server.on('session', (session) => sessions.add(session));
  const cutConnections = () => (sessions.size > 0 ? sessions : sockets).forEach((connection) => connection.destroy());
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    connectionsMade: () => sockets.size,
    cutConnections,
    file(name, content) {
      writeFileSync(join(folder, name), content);
      return join(folder, name);
    },
    async stop() {
      rmSync(folder, { recursive: true, force: true });
      cutConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}

export const bearerOf = ({ headers }) => headers.authorization?.replace(/^bearer /i, '') ?? '';
