import { MINUTE_MS, MOSCOW_CENTRE, tileAt } from '@free-parking-map/rules';
import axios from 'axios';

const STYLES = 'https://api.mapbox.com/styles/v1/';
const DEFAULT_STYLE_URL = `${STYLES}mapbox/streets-v12`;
const PROBE_TILE = tileAt(MOSCOW_CENTRE, 10);
const PROBE_TIMEOUT_MS = 5000;
// A wrong token, account or style does not mend by itself.
const REFUSALS = [401, 403, 404, 410, 422];

/** How long each answer of `probeMapbox` holds. */
export const PROBE_AGAIN_MS = { works: 10 * MINUTE_MS, busy: 2 * MINUTE_MS, refused: false };

/** 256 points at twice the density are 512 px, like the app's own tiles. */
export function mapboxTileUrl({ mapboxToken, mapboxStyleUrl = DEFAULT_STYLE_URL }) {
  if (!mapboxToken) return null;
  const style = mapboxStyleUrl.trim().replace('mapbox://styles/', STYLES).replace(/\/+$/, '');
  return `${style}/tiles/256/{z}/{x}/{y}@2x?access_token=${encodeURIComponent(mapboxToken.trim())}`;
}

/** 'works', 'busy' or 'refused'. A native tile layer reports no errors, so one tile is tried here. */
export async function probeMapbox(template) {
  const url = template.replace(/\{([zxy])\}/g, (_, axis) => PROBE_TILE[axis]);
  try {
    const { headers } = await axios.get(url, {
      timeout: PROBE_TIMEOUT_MS,
      responseType: 'arraybuffer',
    });
    return headers['content-type']?.startsWith('image/') ? 'works' : 'busy';
  } catch (error) {
    return REFUSALS.includes(error.response?.status) ? 'refused' : 'busy';
  }
}
