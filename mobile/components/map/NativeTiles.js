import { TILE_SIZE_PX, TILE_ZOOMS } from '@free-parking-map/rules';
import { Platform } from 'react-native';
import { UrlTile } from 'react-native-maps';
import { files } from '../../device/files';
import { MAP_ZOOMS } from '../../utils/map/mapView';

// The pack's layer must have a URL, and never fetches it.
const NO_URL = 'https://pack.invalid/{z}/{x}/{y}';
// Android leaves every polygon at 0, whatever it is given.
const TOP_Z_INDEX = -1;

/** Android crashes on a relative URL, which is what a development build with no server set has. */
export const drawableOnline = (online) => (/^https?:\/\//.test(online?.url) ? online : null);

/**
 * The pack layer never fetches, and the online layer has no cache path, since iOS would save any
 * answer there, error pages included. A layer's path is fixed at mount, and iOS stacks layers in the
 * order they were added, so a new pack remounts both. Anything less changes a URL, which reloads.
 */
export function NativeTiles({ pack, online, zoom }) {
  const lowest = Platform.OS === 'ios' ? { shouldReplaceMapContent: true } : {};
  // Android looks for a missing tile only three zooms down, and the pack's closest may be further.
  const isOutOfReach = Platform.OS === 'android' && zoom > TILE_ZOOMS.max;
  return [
    pack && (
      <UrlTile
        key={pack.dir}
        {...lowest}
        tileSize={TILE_SIZE_PX}
        maximumNativeZ={isOutOfReach ? MAP_ZOOMS.lastOfTiles : TILE_ZOOMS.max}
        urlTemplate={`${NO_URL}?${pack.revision}`}
        tileCachePath={files.plainPath(pack.dir)}
        offlineMode
        zIndex={TOP_Z_INDEX - 1}
      />
    ),
    online && (
      <UrlTile
        key={`online/${pack?.dir}`}
        {...(pack ? {} : lowest)}
        tileSize={TILE_SIZE_PX}
        maximumNativeZ={online.maxZoom}
        urlTemplate={online.url}
        zIndex={TOP_Z_INDEX}
      />
    ),
  ];
}
