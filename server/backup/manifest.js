import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { SetupError } from '../config.js';

const FORMAT = 1;
const FILE = 'backup.json';

const manifestSchema = z.object({
  format: z.literal(FORMAT),
  createdAt: z.iso.datetime(),
  migrations: z.array(z.string().regex(/^\d+_/)).min(1),
  rows: z.record(z.string(), z.int()),
  imageFiles: z.int(),
});

/** Written last, so that a backup which was cut short has none. */
export async function writeManifest(directory, contents) {
  const manifest = { format: FORMAT, createdAt: new Date().toISOString(), ...contents };
  const text = `${JSON.stringify(manifest, null, 2)}\n`;
  await writeFile(path.join(directory, FILE), text, { flush: true });
  return manifest;
}

export async function readManifest(directory) {
  try {
    return manifestSchema.parse(JSON.parse(await readFile(path.join(directory, FILE), 'utf8')));
  } catch (error) {
    const cause = error.code ?? 'damaged, or from a later release';
    throw new SetupError(
      `${directory} is not a finished backup: ${FILE} is unreadable (${cause}).`,
    );
  }
}

export const describeBackup = ({ rows, imageFiles }) =>
  `${rows.profiles} accounts, ${rows.spots} spots and ${imageFiles} image files`;
