// Runs in a worker thread, so that drawing never holds up other requests.
import { readBundledDistricts } from '../geo/bundledDistricts.js';
import { makeDetailCell } from './detailCell.js';
import { addDistricts } from './districtLayer.js';
import { drawTile } from './drawTile.js';
import { createMapBuilder } from './mapBuilder.js';
import { planPack } from './pack.js';

let bundledMap;

/** Until the first import, the map is the bundled districts alone. */
function getBundledMap() {
  bundledMap ??= readBundledDistricts().then(({ districts }) => {
    const map = createMapBuilder();
    addDistricts(map, districts, { hasStreets: false });
    return map.finish();
  });
  return bundledMap;
}

export const drawImportedTile = ({ tile, cell }) =>
  drawTile(tile, cell && Buffer.from(cell, 'base64'));
export const drawBundledTile = async ({ tile }) =>
  drawTile(tile, (await getBundledMap()).cellFor(tile));
export const planBundledPack = async () => planPack([], (await getBundledMap()).cellFor);
export const makeDetailCells = (cells) =>
  cells.map(({ x, y, data }) => ({
    x,
    y,
    bytes: makeDetailCell({ x, y }, Buffer.from(data, 'base64')),
  }));
