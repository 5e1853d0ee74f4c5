import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

export const plainImage = (width = 64, height = 48, background = 'teal') =>
  sharp({ create: { width, height, channels: 4, background } });

export const SMALL_JPEG = await plainImage().jpeg().toBuffer();

export function sendPhoto(driver, spotId, { id = randomUUID(), file = SMALL_JPEG } = {}) {
  return driver.api.post('/photos').field({ id, spotId }).attach('file', file, 'photo.jpg');
}

/** The names of the image files in a data directory. */
export async function storedFiles(dataDir) {
  const entries = await readdir(dataDir, { recursive: true });
  return entries.filter((entry) => entry.endsWith('.jpg')).map((entry) => path.basename(entry));
}
