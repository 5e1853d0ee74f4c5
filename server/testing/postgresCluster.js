import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chown, mkdtemp, readdir, rm } from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** Debian keeps the server's programs off the PATH. */
async function findPrograms() {
  if (!existsSync(DEBIAN_VERSIONS)) return (await run('pg_config', ['--bindir'])).stdout.trim();
  const newest = Math.max(...(await readdir(DEBIAN_VERSIONS)).map(Number));
  return path.join(DEBIAN_VERSIONS, String(newest), 'bin');
}

/** PostgreSQL refuses to run as root. */
async function findOwner() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const idOf = async (flag) => Number((await run('id', [flag, 'postgres'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

export async function findFreePort() {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** A throwaway PostgreSQL server on 127.0.0.1, for tests that need one of their own. */
export async function startCluster({ durable = true } = {}) {
  const [programs, owner, port] = await Promise.all([findPrograms(), findOwner(), findFreePort()]);
  const directory = await mkdtemp(path.join(os.tmpdir(), 'free-parking-postgres-'));
  await chown(directory, owner.uid, owner.gid);
  const call = (program, ...args) =>
    run(path.join(programs, program), ['-D', 'data', ...args], { ...owner, cwd: directory });
  const settings = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories='' -c fsync=${durable}`;
  const start = () => call('pg_ctl', 'start', '-l', 'log', '-o', settings);
  const crash = () => call('pg_ctl', 'stop', '-m', 'immediate');

  await call('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** Stops without a checkpoint, as a crash does, and starts again. */
    async restart() {
      await crash();
      await start();
    },
    async remove() {
      await crash();
      await rm(directory, { recursive: true, force: true });
    },
  };
}
