import { once } from 'node:events';
import { createApp } from './app.js';
import { SetupError } from './config.js';
import { requireWritableDataDir } from './disk.js';
import { createHttpServer } from './http/httpServer.js';
import { openServices } from './services.js';

const SHUTDOWN_GRACE_MS = 10_000;

export async function serve(config, overrides) {
  await requireWritableDataDir(config);
  const services = await openServices(config, overrides);
  const server = createHttpServer(createApp(services)).listen({
    port: config.port,
    host: config.host,
    backlog: 4096,
  });
  try {
    await once(server, 'listening');
  } catch (error) {
    await services.close();
    throw new SetupError(`Cannot listen on ${config.host}:${config.port} (${error.code}).`);
  }
  const host = config.host.includes(':') ? `[${config.host}]` : config.host;

  /** Lets running requests finish, then closes the database. */
  async function close() {
    const closeIdle = setInterval(() => server.closeIdleConnections(), 50);
    const cutOff = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await new Promise((resolve) => server.close(resolve));
    clearInterval(closeIdle);
    clearTimeout(cutOff);
    await services.close();
  }

  return { url: `http://${host}:${server.address().port}`, services, close };
}
