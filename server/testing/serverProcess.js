import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { clientFor, dailyLimitsAt, findCode, MODERATOR_EMAIL, signInByCode } from './client.js';

/**
 * The real server as a process of its own, which a test may kill. `env` names its storage.
 * The entry is found from the repository root, where every test command runs.
 */
export async function startServerProcess(env, entry = 'server/index.js') {
  const child = spawn(process.execPath, [entry], {
    env: {
      PATH: process.env.PATH,
      PORT: '0',
      LOG_LEVEL: 'warn',
      MODERATOR_EMAILS: MODERATOR_EMAIL,
      ...dailyLimitsAt('1000000'),
      // Empty rather than absent, so that a developer's .env cannot fill them in.
      ...{ NODE_ENV: '', HOST: '', DATABASE_URL: '', SMTP_URL: '', JWT_SECRET: '' },
      ...env,
    },
  });
  const output = [];
  const lines = createInterface({ input: child.stdout }).on('line', (line) => output.push(line));
  createInterface({ input: child.stderr }).on('line', (line) => output.push(line));
  const exited = once(child, 'close');

  async function waitFor(find) {
    while (!find()) {
      await Promise.race([
        once(lines, 'line'),
        exited.then(() => Promise.reject(new Error(`The server ended:\n${output.join('\n')}`))),
      ]);
    }
    return find();
  }

  const url = await waitFor(() => output.join('\n').match(/is at (\S+)/)?.[1]);

  /** Waits for a code that has not been read before. */
  async function readCode(email) {
    const code = await waitFor(() => findCode(output, email));
    output.splice(0, Infinity, ...output.filter((line) => !findCode([line], email)));
    return code;
  }

  return {
    url,
    pid: child.pid,
    output,
    readCode,
    guest: clientFor(url),
    signIn: (email) => signInByCode(url, readCode, email),
    /** For an entry that takes orders, as restorableServer.js does. */
    async order(line) {
      child.stdin.write(`${line}\n`);
      output.splice((await waitFor(() => output.indexOf(`Done: ${line}`) + 1)) - 1, 1);
    },
    /** Gives the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
