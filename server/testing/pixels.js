import sharp from 'sharp';
import { TILE_SIZE_PX, xOfLon, yOfLat } from '../../rules/index.js';
import { COLOURS } from '../../rules/mapStyle.js';

// The PNG encoder drops the lowest bit of each channel.
const TOLERANCE = 1;

/** A tile's pixels by the names of the map's colours; a blend has no name. */
export async function readTile(png) {
  const data = await sharp(png).removeAlpha().raw().toBuffer();
  const named = Object.entries(COLOURS).map(([name, hex]) => [
    name,
    Buffer.from(hex.slice(1), 'hex'),
  ]);
  const colourAt = (x, y) =>
    named.find(([, channels]) =>
      channels.every(
        (value, channel) =>
          Math.abs(value - data[(y * TILE_SIZE_PX + x) * 3 + channel]) <= TOLERANCE,
      ),
    )?.[0];
  const range = Array.from({ length: TILE_SIZE_PX }, (_, index) => index);
  return {
    column: (x) => range.map((y) => colourAt(x, y)),
    row: (y) => range.map((x) => colourAt(x, y)),
    colourOf({ lat, lon }, z) {
      const [x, y] = [xOfLon(lon), yOfLat(lat)];
      return colourAt(...[x, y].map((share) => Math.floor(((share * 2 ** z) % 1) * TILE_SIZE_PX)));
    },
  };
}
