import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { findFreePort } from '../../server/testing/postgresCluster.js';

/** The repository's Caddyfile, changed only to listen on loopback and to leave the machine alone. */
function configFor(domain, upstreams, env) {
  const config = JSON.parse(
    execFileSync('caddy', ['adapt', '--config', 'Caddyfile'], {
      env: { ...env, DOMAIN: domain, UPSTREAM: upstreams.join(' ') },
      stdio: 'pipe',
    }),
  );
  Object.assign(config.apps.http.servers.srv0, {
    listen: [domain],
    automatic_https: { disable_redirects: true },
  });
  config.admin = { disabled: true };
  config.apps.pki = { certificate_authorities: { local: { install_trust: false } } };
  return config;
}

/** A real Caddy in front of `upstreams`, with a certificate from its own authority, `ca`. */
export async function startCaddy(upstreams) {
  const home = await mkdtemp(path.join(os.tmpdir(), 'free-parking-caddy-'));
  const env = { PATH: process.env.PATH, HOME: home };
  const domain = `127.0.0.1:${await findFreePort()}`;
  const file = path.join(home, 'caddy.json');
  await writeFile(file, JSON.stringify(configFor(domain, upstreams, env)));

  const child = spawn('caddy', ['run', '--config', file], { env });
  const exited = once(child, 'close');
  const log = [];
  await new Promise((resolve, reject) => {
    createInterface({ input: child.stderr }).on('line', (line) => {
      log.push(line);
      if (line.includes('certificate obtained successfully')) resolve();
    });
    exited.then(() => reject(new Error(`Caddy ended:\n${log.join('\n')}`)));
  });

  return {
    url: `https://${domain}`,
    ca: await readFile(path.join(home, '.local/share/caddy/pki/authorities/local/root.crt')),
    async stop() {
      child.kill('SIGKILL');
      await exited;
      await rm(home, { recursive: true });
    },
  };
}
