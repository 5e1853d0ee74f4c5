import { once } from 'node:events';
import net from 'node:net';

export const FREEZE_AFTER_BYTES = 16_000;

/**
 * Stands between a client and the local server at `serverUrl`. While `isFreezing`, each connection
 * passes its first 16 kB each way and then nothing, without closing, as some mobile networks do.
 */
export async function startFreezingProxy(serverUrl, { isFreezing = true } = {}) {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set();
  const proxy = { isFreezing, frozenCount: 0 };

  function relay(from, to) {
    let passed = 0;
    let isFrozen = false;
    sockets.add(from);
    from.on('data', (chunk) => {
      if (isFrozen) return;
      const room = proxy.isFreezing ? Math.max(0, FREEZE_AFTER_BYTES - passed) : Infinity;
      to.write(chunk.subarray(0, room));
      passed += chunk.length;
      isFrozen = chunk.length > room;
      if (isFrozen) proxy.frozenCount += 1;
    });
    from.on('error', () => {});
    from.on('close', () => {
      sockets.delete(from);
      if (!isFrozen) to.end();
    });
  }

  const listener = net.createServer((client) => {
    const server = net.connect(port, hostname);
    relay(client, server);
    relay(server, client);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(proxy, {
    url: `http://127.0.0.1:${listener.address().port}`,
    async close() {
      sockets.forEach((socket) => socket.destroy());
      await once(listener.close(), 'close');
    },
  });
}
