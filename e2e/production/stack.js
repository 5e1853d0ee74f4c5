import { once } from 'node:events';
import https from 'node:https';
import { expect } from '@playwright/test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import supertest from 'supertest';
import { newEmail } from '../../server/testing/client.js';
import { startCluster } from '../../server/testing/postgresCluster.js';
import { importNeighbourhood } from '../../server/testing/runCommand.js';
import { startServerProcess } from '../../server/testing/serverProcess.js';
import { createTestStorage } from '../../server/testing/storage.js';
import { startCaddy } from './caddy.js';

async function startMailbox() {
  const codes = new Map();
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, done) {
      codes.set(envelope.rcptTo[0].address, (await simpleParser(stream)).text.match(/\d{6}/)[0]);
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    async readCode(email) {
      await expect.poll(() => codes.has(email)).toBe(true);
      return codes.get(email);
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

/**
 * What docker-compose.prod.yml runs, on loopback and with two server processes. Each part's end
 * goes into `endings` as it starts, so a failed start leaves nothing running.
 */
export async function startStack(endings) {
  const cluster = await startCluster();
  endings.push(cluster.remove);
  const storage = await createTestStorage({ embedded: true });
  endings.push(storage.remove);
  const mailbox = await startMailbox();
  endings.push(mailbox.close);
  const env = {
    ...storage.env,
    NODE_ENV: 'production',
    DATABASE_URL: cluster.url,
    JWT_SECRET: 'a secret of thirty-two characters',
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'map@example.org',
    TRUSTED_PROXIES: '1',
    LOG_LEVEL: 'info',
  };
  await importNeighbourhood(env);

  const servers = [await startServerProcess(env), await startServerProcess(env)];
  endings.push(...servers.map((server) => () => server.stop('SIGKILL')));
  const caddy = await startCaddy(servers.map(({ url }) => new URL(url).host));
  endings.push(caddy.stop);

  /** A client that comes from this address of the loopback range. */
  const clientFrom = (localAddress) =>
    supertest
      .agent(caddy.url)
      .use((call) => call.agent(new https.Agent({ ca: caddy.ca, localAddress })));
  const guest = clientFrom('127.0.0.1');
  // Caddy says that it has its certificate a moment before it uses it.
  await expect(() => guest.get('/health').expect(204)).toPass();

  async function signIn(email = newEmail()) {
    await guest.post('/auth/code').send({ email }).expect(204);
    const code = await mailbox.readCode(email);
    const { token } = (await guest.post('/auth/verify').send({ email, code }).expect(200)).body;
    return { api: clientFrom('127.0.0.1').set('Authorization', `Bearer ${token}`) };
  }

  return { url: caddy.url, servers, guest, clientFrom, signIn, readCode: mailbox.readCode };
}
