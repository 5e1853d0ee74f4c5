import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { SetupError } from '../config.js';

export const SECRET_FILE = 'jwt-secret';

/** A link appears whole or not at all, and the first of several starting processes wins. */
async function generateSecret(file) {
  const draft = `${file}.${randomUUID()}`;
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(draft, randomBytes(48).toString('base64url'), { mode: 0o600, flush: true });
  try {
    await link(draft, file);
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
  } finally {
    await rm(draft);
  }
}

/** JWT_SECRET, or the secret kept in the data directory, which the first start makes. */
export async function loadSecret({ jwtSecret, dataDir }) {
  if (jwtSecret) return jwtSecret;
  const file = path.join(dataDir, SECRET_FILE);
  if (!existsSync(file)) await generateSecret(file);
  const secret = (await readFile(file, 'utf8')).trim();
  if (!secret) throw new SetupError(`${file} is empty. Delete it, and a new secret will be made.`);
  return secret;
}

/** Keyed, since a plain hash of a six-digit code or of an address is undone by trying them all. */
export function createDigest(secret) {
  return (...parts) =>
    createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}
