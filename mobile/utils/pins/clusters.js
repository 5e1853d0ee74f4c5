import { trustState } from '@free-parking-map/rules';
import { remember } from '@free-parking-map/rules/collections';
import { mergeGroups, createLayer } from './clusterLayer.js';
import { MAP_ZOOMS, worldPoints } from '../map/mapView.js';
import { GRID_BITS, gridOf, UNITS_PER_WORLD } from './pinGrid.js';
import { isDisputed, totalPins } from './pinTotals.js';

export const MAX_MARKERS = 150;
const CELL_POINTS = 76;
// From street zoom on, a cell is so small that any two pins in it would cover each other.
const STREET_CELL_POINTS = 32;
/** Markers whose centres are closer than this would cover each other. */
const MARKER_GAP_POINTS = 44;
// A phone reports a slightly different zoom after each pan, and those must share a layer.
const LAYERS_PER_ZOOM = 4;

// Further out, the suggested spots would only cover the clusters. Closer, they are pins already.
const FIRST_SUGGESTING_ZOOM = MAP_ZOOMS.street - 3.5;
const FIRST_STREET_ZOOM = MAP_ZOOMS.street - 0.5;
const NONE = [];

function pinMarker({ id, lat, lon, kind, delivery }, state, selected) {
  return { id, lat, lon, kind, state, unsent: Boolean(delivery), selected };
}

/** The map's markers for those of `pins` that pass `filters`. */
export function createClusters(pins, filters) {
  const grid = gridOf(pins);
  const { sorted } = grid;
  const layers = new Map();
  let totals;
  let judgedFor;
  const ranksById = new Map();

  // Searched in the order that the pins lie in memory, which is far quicker than the grid's.
  const rankOfId = (id) =>
    remember(ranksById, id, () => grid.ranks[pins.findIndex((pin) => pin.id === id)] ?? -1);

  function layerAt(step, cellBits, unitsPerPoint) {
    const name = step * LAYERS_PER_ZOOM * (GRID_BITS + 1) + cellBits;
    const gap = MARKER_GAP_POINTS * unitsPerPoint;
    return remember(layers, name, () => createLayer(grid, totals, cellBits, gap));
  }

  function groupsIn(box, zoom, limit) {
    const step = Math.round(zoom * LAYERS_PER_ZOOM) / LAYERS_PER_ZOOM;
    const unitsPerPoint = UNITS_PER_WORLD / worldPoints(step);
    const idealBits =
      step >= FIRST_STREET_ZOOM
        ? Math.floor(Math.log2(STREET_CELL_POINTS * unitsPerPoint))
        : Math.round(Math.log2(CELL_POINTS * unitsPerPoint));
    // A large screen has room for more cells than the map can draw, so its cells grow.
    for (let cellBits = Math.min(GRID_BITS, Math.max(0, idealBits)); ; cellBits++) {
      const groups = layerAt(step, cellBits, unitsPerPoint)(box);
      if (groups.length <= limit) return groups;
    }
  }

  const passes = (rank) => totals.counts[rank + 1] > totals.counts[rank];

  function pinsIn({ cells, apart = NONE }) {
    const found = [];
    for (let at = 0; at < cells.length; at++) {
      for (let rank = cells[at].from; rank < cells[at].to; rank++) {
        if (!apart.includes(rank) && passes(rank)) found.push(sorted[rank]);
      }
    }
    return found;
  }

  function setApart(groups, rank) {
    const pin = sorted[rank];
    const disputed = isDisputed(pin, judgedFor.now) ? -1 : 0;
    const removal = { lat: pin.lat, lon: pin.lon, count: -1, disputed, cells: [] };
    return groups.flatMap((group) => {
      if (!group.cells.some(({ from, to }) => rank >= from && rank < to)) return group;
      const apart = [...(group.apart ?? NONE), rank];
      return group.count === 1 ? [] : { ...mergeGroups(group, removal), apart };
    });
  }

  function pinMarkerOf(group) {
    if (group.judgedFor !== judgedFor) {
      const { from, to } = group.cells[0];
      const pin = to - from === 1 && group.apart === undefined ? sorted[from] : pinsIn(group)[0];
      const state = trustState(pin.facts, judgedFor);
      if (state !== group.marker?.state) group.marker = pinMarker(pin, state, false);
      group.judgedFor = judgedFor;
    }
    return group.marker;
  }

  function asMarkers(groups) {
    for (let at = 0; at < groups.length; at++) {
      if (groups[at].count === 1) groups[at] = pinMarkerOf(groups[at]);
    }
    return groups;
  }

  return {
    pinsIn,

    /**
     * Never more than MAX_MARKERS. A pin has its trust `state` for `stay`. A cluster has a `count`,
     * and `disputed` says how many of those are disputed. The selected pin is in no cluster,
     * and nor are the `suggestedIds` while the map shows their neighbourhood.
     * A marker that has not changed is the same object as before, so it need not be drawn again.
     */
    markersIn(box, zoom, { stay, selectedId, suggestedIds = NONE }) {
      if (stay !== judgedFor && !totals?.holdFor(stay)) {
        totals = totalPins(pins, filters, stay);
        layers.clear();
      }
      judgedFor = stay;
      // Places are kept for the pins that stand apart, so that a tap never regroups the others.
      let groups = groupsIn(box, zoom, MAX_MARKERS - 1 - suggestedIds.length);
      if (!selectedId && suggestedIds.length === 0) return asMarkers(groups);
      const isSuggesting = zoom >= FIRST_SUGGESTING_ZOOM && zoom < FIRST_STREET_ZOOM;
      const apart = [];
      for (const id of new Set([...(isSuggesting ? suggestedIds : NONE), selectedId])) {
        const rank = id ? rankOfId(id) : -1;
        if (rank < 0) continue;
        if (passes(rank)) groups = setApart(groups, rank);
        const pin = sorted[rank];
        const marker = pinMarker(pin, trustState(pin.facts, stay), id === selectedId);
        apart.push({ ...marker, suggested: suggestedIds.includes(id) });
      }
      return asMarkers(groups).concat(apart);
    },
  };
}
