import { MOSCOW_CENTRE, tileAt } from '@free-parking-map/rules';

const PNG_HEAD = '89504e470d0a1a0a0000000d494844520000020000000200';
const PNG_FOOT = '0000000049454e44ae426082';

/** The frame of a 512 px PNG around `mark`. */
export const tileBytes = (mark) =>
  Buffer.concat([Buffer.from(PNG_HEAD, 'hex'), Buffer.from(mark), Buffer.from(PNG_FOOT, 'hex')]);

const JPEG_BYTES = Buffer.from('ffd8000000000000ffd9', 'hex');

/** A pack of 31 tiles. `answer(url, count)` may stand in for a download's answer. */
export function createTileServer() {
  const { x, y } = tileAt(MOSCOW_CENTRE, 15);
  const server = {
    version: 'first',
    hasStreets: true,
    names: [{ name: 'Кленовая улица', kind: 'street', ...MOSCOW_CENTRE }],
    downloads: [],
    answer: () => undefined,

    get(path) {
      const { version, hasStreets, names } = server;
      if (path === '/tiles/names.json') return { version, names };
      const zooms = { 10: [[320, 618, 618]], 15: [y, y + 1, y + 2].map((row) => [row, x, x + 9]) };
      return { version, hasStreets, bytes: 2_500_000, tileCount: 31, zooms };
    },

    async serve(url, options) {
      server.downloads.push(url);
      const bytes = url.endsWith('.jpg') ? JPEG_BYTES : tileBytes(server.version);
      return (await server.answer(url, server.downloads.length, options)) ?? { status: 200, bytes };
    },
  };
  return server;
}
