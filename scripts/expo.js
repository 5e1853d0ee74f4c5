import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Starts Expo's command line in the app's directory, and gives its process. */
export function startExpo(args, env = {}) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [cli, ...args], {
    cwd: `${ROOT}mobile`,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

/** Runs Expo's command line to its end, and rejects if it fails. */
export async function runExpo(args, env) {
  const [code] = await once(startExpo(args, env), 'exit');
  if (code) throw new Error(`expo ${args[0]} failed with code ${code}`);
}
