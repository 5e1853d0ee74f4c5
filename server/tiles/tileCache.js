import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

// The box has over a million tiles beyond this zoom, which are also the quickest to draw.
const DEEPEST_CACHED_ZOOM = 17;
const PNG_END = Buffer.from('IEND\xae\x42\x60\x82', 'latin1');

/** Drawn tiles in `directory/VERSION/z/x/y.png`. A fault here costs only a redrawing. */
export function createTileCache(directory, log) {
  const fileOf = (version, { z, x, y }) => path.join(directory, `${version}/${z}/${x}/${y}.png`);
  let latestVersion;

  async function removeOtherVersions(version) {
    latestVersion = version;
    for (const name of await readdir(directory)) {
      if (name !== version) await rm(path.join(directory, name), { recursive: true, force: true });
    }
  }

  async function save(version, tile, png) {
    const file = fileOf(version, tile);
    const unfinished = `${file}.${randomUUID()}`;
    await mkdir(path.dirname(file), { recursive: true });
    try {
      await writeFile(unfinished, png);
      await rename(unfinished, file);
    } catch (error) {
      await rm(unfinished, { force: true });
      throw error;
    }
    if (version !== latestVersion) await removeOtherVersions(version);
  }

  return {
    async read(version, tile) {
      const png = await readFile(fileOf(version, tile)).catch(() => undefined);
      // A power cut can leave a renamed file short.
      return png?.subarray(-PNG_END.length).equals(PNG_END) ? png : undefined;
    },
    async write(version, tile, png) {
      if (tile.z > DEEPEST_CACHED_ZOOM) return;
      await save(version, tile, png).catch((error) => log.warn({ err: error }, 'tile not cached'));
    },
  };
}
