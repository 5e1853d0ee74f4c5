import { TILE_SIZE_PX, TILE_ZOOMS } from '@free-parking-map/rules';
import { GridLayer } from 'leaflet';
import { useEffect } from 'react';
import { useMap } from 'react-leaflet';
import { tilePath } from '../../offline/pack/folders';

/** Draws the tile, or its part of the closest lower zoom that the pack holds. */
async function drawTile(canvas, { dir, uriOfFile }, { z, x, y }) {
  for (let up = 0; z - up >= TILE_ZOOMS.min; up++) {
    const uri = await uriOfFile(tilePath(dir, { z: z - up, x: x >> up, y: y >> up }));
    if (!uri) continue;
    const image = Object.assign(new Image(), { src: uri });
    await image.decode();
    const side = TILE_SIZE_PX / 2 ** up;
    const [left, top] = [x, y].map((index) => (index % 2 ** up) * side);
    canvas
      .getContext('2d')
      .drawImage(image, left, top, side, side, 0, 0, TILE_SIZE_PX, TILE_SIZE_PX);
    canvas.dataset.packZoom = z - up;
    return;
  }
}

const StoredTiles = GridLayer.extend({
  createTile(tile, done) {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = TILE_SIZE_PX;
    drawTile(canvas, this.options, tile).then(
      () => done(null, canvas),
      (error) => done(error, canvas),
    );
    return canvas;
  },
});

export function PackLayer({ dir, uriOfFile }) {
  const map = useMap();
  useEffect(() => {
    const layer = new StoredTiles({ dir, uriOfFile, zIndex: 1, updateWhenZooming: false }).addTo(
      map,
    );
    return () => layer.remove();
  }, [map, dir, uriOfFile]);
  return null;
}
