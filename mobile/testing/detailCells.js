import { latOfY, lonOfX } from '@free-parking-map/rules';
import { blockNameOf, CELL_UNITS, encodeBlock, encodeCell } from '@free-parking-map/rules/detail';

export const CELL = { x: 9903, y: 5120 };

/** The position that lies so many units from the corner of `CELL`. */
export const inCell = (x, y) => ({
  lat: latOfY((CELL.y + y / CELL_UNITS) / 2 ** 14),
  lon: lonOfX((CELL.x + x / CELL_UNITS) / 2 ** 14),
});

export const box = (kind, x, y, side) => ({
  kind,
  parts: [
    [
      [x, y],
      [x + side, y],
      [x + side, y + side],
      [x, y + side],
    ],
  ],
});
export const line = (kind, ...points) => ({ kind, parts: [points] });
export const label = (kind, text, x, y, more) => ({
  kind,
  text,
  point: [x, y],
  angle: 0,
  zoom: 16,
  ...more,
});

/** Around the middle of `CELL`: a street, and off it a driveway with a gate that leads to house 12. */
export const YARD = {
  shapes: [
    box('parking', 1950, 2080, 60),
    box('building', 2060, 2060, 80),
    line('street', [0, 1950], [4096, 1950]),
    line('driveway', [2040, 1950], [2040, 2150]),
  ],
  labels: [
    label('street', 'Кленовая ул.', 2048, 1950),
    label('house', '12', 2100, 2100),
    label('gate', '', 2040, 2000),
  ],
};

/** For the `files` of a tile server. */
export const detailFiles = (contents = YARD) => ({
  [blockNameOf(CELL)]: Buffer.from(encodeBlock([{ ...CELL, bytes: encodeCell(contents) }])),
});
