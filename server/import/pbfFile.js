import { open } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import { parse } from 'osm-pbf-parser-node';
import { Blob, BlobHeader } from 'osm-pbf-parser-node/proto/fileformat.js';
import { HeaderBlock, PrimitiveBlock } from 'osm-pbf-parser-node/proto/osmformat.js';
import Pbf from 'pbf';
import { SetupError } from '../config.js';

// The format's own limits.
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;
const WAY_POSITIONS = 'LocationsOnWays';
const KNOWN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes', WAY_POSITIONS];

const OPEN_PROBLEMS = { ENOENT: 'does not exist', EACCES: 'may not be read by this user' };
const OTHER_FORMATS = [
  [/^\W*<(\?xml|osm)/, 'is OSM XML. Convert it with `osmium cat FILE -o moscow.osm.pbf`'],
  [/^\W*<(!doctype|html)/i, 'is a web page, so the download probably failed'],
  [/^(BZh|PK|.\x8b)/s, 'is an archive. Unpack it, or download the .osm.pbf file'],
];

function unpack(bytes) {
  const blob = Blob.read(new Pbf(bytes));
  if (blob.raw) return blob.raw;
  if (blob.zlib_data) return inflateSync(blob.zlib_data, { maxOutputLength: MAX_BLOCK_BYTES });
  if (!blob.data) throw new Error('empty block');
  throw new SetupError(
    `uses ${blob.data.replace('_data', '')} compression. ` +
      'Convert it with `osmium cat FILE -o moscow.osm.pbf`',
  );
}

/** The library passes over the positions that `osmium add-locations-to-ways` puts on ways. */
function addWayPositions(elements, data) {
  const ways = elements.filter(({ type }) => type === 'way');
  if (ways.length === 0) return elements;
  const block = PrimitiveBlock.read(new Pbf(data));
  const degrees = (offset, units) => (offset + units * (block.granularity || 100)) / 1e9;
  block.primitivegroup
    .flatMap((group) => group.ways)
    .forEach((way, at) => {
      if (way.lat.length !== way.refs.length) return;
      let [lon, lat] = [0, 0];
      ways[at].positions = way.lat.map((step, index) => [
        degrees(block.lon_offset, (lon += way.lon[index])),
        degrees(block.lat_offset, (lat += step)),
      ]);
    });
  return elements;
}

/** The library's own stream throws outside any caller's reach, so the blocks are found here. */
async function listBlocks(read, size) {
  if (size === 0) throw new SetupError('is empty');
  const start = (await read(0, Math.min(size, 64))).toString('latin1');
  if (!start.includes('OSMHeader')) {
    const [, problem] = OTHER_FORMATS.find(([pattern]) => pattern.test(start)) ?? [];
    throw new SetupError(problem ?? 'is not an OpenStreetMap extract in the PBF format');
  }
  const blocks = [];
  for (let position = 0; position < size;) {
    const headerBytes = (await read(position, 4)).readUInt32BE();
    if (headerBytes > MAX_HEADER_BYTES) throw new Error('oversized block header');
    const { type, datasize } = BlobHeader.read(new Pbf(await read(position + 4, headerBytes)));
    if (!(datasize > 0 && datasize <= MAX_BLOCK_BYTES)) throw new Error('impossible block size');
    const offset = position + 4 + headerBytes;
    position = offset + datasize;
    await read(position, 0);
    blocks.push({ type, offset, bytes: datasize });
  }
  return blocks;
}

/** Checks the file's outline. `readElements(block)` gives a block's nodes, ways and relations. */
export async function openPbfFile(file) {
  const refuse = (problem) => new SetupError(`${file} ${problem}. Nothing was imported.`);
  const explain = (error) => {
    throw refuse(error instanceof SetupError ? error.message : `is damaged (${error.message})`);
  };
  const handle = await open(file).catch((error) => {
    throw refuse(OPEN_PROBLEMS[error.code] ?? `cannot be opened (${error.code})`);
  });
  const stats = await handle.stat();

  async function read(position, length) {
    if (position + length > stats.size) throw new SetupError('is cut off. Download it again');
    return (await handle.read(Buffer.alloc(length), 0, length, position)).buffer;
  }
  const readBlock = async ({ offset, bytes }) => unpack(await read(offset, bytes));

  try {
    if (!stats.isFile()) throw new SetupError('is not a file');
    const [header, ...blocks] = await listBlocks(read, stats.size);
    const head = HeaderBlock.read(new Pbf(await readBlock(header)));
    const hasWayPositions = [...head.required_features, ...head.optional_features].includes(
      WAY_POSITIONS,
    );
    const unknown = head.required_features.find((feature) => !KNOWN_FEATURES.includes(feature));
    if (unknown) throw new SetupError(`is not a plain extract: it needs "${unknown}"`);
    return {
      blocks: blocks.filter(({ type }) => type === 'OSMData'),
      readElements: (block) =>
        readBlock(block)
          .then((data) =>
            hasWayPositions ? addWayPositions(parse(data, {}), data) : parse(data, {}),
          )
          .catch(explain),
      refuse,
      close: () => handle.close(),
    };
  } catch (error) {
    await handle.close();
    return explain(error);
  }
}
