import { polygonParts } from '@free-parking-map/rules';

const WIDTH = 3;

/** A GeoJSON polygon's border, as a layer like those of `chooseDetail`. */
export function outlineLayer(polygon, stroke) {
  const shapes = polygonParts(polygon)
    .flat()
    .map((ring) => ({
      id: `${ring[0]}/${ring.length}`,
      parts: [ring.map(([lon, lat]) => [lat, lon])],
    }));
  return { id: 'outline', stroke, width: WIDTH, shapes };
}
