import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { unzipSync } from 'fflate';
import { SetupError } from '../config.js';
import { readGeoJson, readGpx, readKml } from './features.js';
import { readTable } from './table.js';

export const LIST_LIMITS = { bytes: 50 * 2 ** 20, points: 200_000 };

const READERS = {
  '.csv': readTable,
  '.tsv': readTable,
  '.txt': readTable,
  '.geojson': readGeoJson,
  '.json': readGeoJson,
  '.kml': readKml,
  '.kmz': readKml,
  '.gpx': readGpx,
};

function requireWithinLimit(bytes) {
  if (bytes <= LIST_LIMITS.bytes) return;
  throw new SetupError(`It holds over ${LIST_LIMITS.bytes / 2 ** 20} MB of text. Split it.`);
}

/** Sizes are checked before anything is unpacked. */
function unpackKml(archive) {
  let bytes = 0;
  const documents = unzipSync(archive, {
    filter({ name, originalSize }) {
      if (!/\.kml$/i.test(name) || name.startsWith('__MACOSX/')) return false;
      requireWithinLimit((bytes += originalSize));
      return true;
    },
  });
  if (Object.keys(documents).length === 0) throw new SetupError('The archive holds no .kml file.');
  return Object.values(documents);
}

async function readPoints(file, encoding) {
  const ending = path.extname(file).toLowerCase();
  const info = await stat(file);
  if (!info.isFile()) throw new SetupError('It is not a file.');
  if (!READERS[ending]) throw new SetupError('Save it as CSV, GeoJSON, KML, KMZ or GPX.');
  requireWithinLimit(info.size);
  const bytes = await readFile(file);
  const decoder = new TextDecoder(encoding, { fatal: true });
  const points = (ending === '.kmz' ? unpackKml(bytes) : [bytes]).flatMap((document) =>
    READERS[ending](decoder.decode(document)),
  );
  if (points.length === 0) throw new SetupError('It holds no places.');
  if (points.length > LIST_LIMITS.points) {
    throw new SetupError(`It holds over ${LIST_LIMITS.points} places. Split it.`);
  }
  return points;
}

function causeOf(error, encoding) {
  if (error.code === 'ENOENT') return 'It does not exist.';
  if (error.code !== 'ERR_ENCODING_INVALID_ENCODED_DATA') return error.message;
  return (
    `Its text is not in the encoding ${encoding}. Save it as UTF-8, or name its encoding: ` +
    '--encoding windows-1251 for Russian Excel\'s CSV, --encoding utf-16le for "Unicode text".'
  );
}

/**
 * Every point of a list, as texts: `{ row, position, address?, name?, description?, kind?, size? }`.
 * The whole file is read before any point is used, so a bad one changes nothing.
 */
export function readList(file, encoding = 'UTF-8') {
  return readPoints(file, encoding).catch((error) => {
    throw new SetupError(`Cannot read ${file}. ${causeOf(error, encoding)}`);
  });
}
