import { boxesMeet, boxOfPositions, isInBox, isInRings, MOSCOW_BOX } from '../../rules/index.js';
import { isClosed, joinLines, largestFirst, pointOf } from '../geo/lines.js';
import { createCutCheck } from './cutCheck.js';
import { createNodeStore } from './nodeStore.js';
import { areaKindOf, isGate } from './tags.js';

// Nodes are kept somewhat beyond the box, so that what crosses its edge keeps its shape.
const MARGIN_DEGREES = 0.3;
const NODE_BOX = {
  south: MOSCOW_BOX.south - MARGIN_DEGREES,
  west: MOSCOW_BOX.west - MARGIN_DEGREES,
  north: MOSCOW_BOX.north + MARGIN_DEGREES,
  east: MOSCOW_BOX.east + MARGIN_DEGREES,
};

const isBoundary = (tags) =>
  tags.boundary === 'administrative' && ['4', '5', '8'].includes(tags.admin_level);
const isArea = (tags) =>
  tags.type === 'multipolygon' && Boolean(areaKindOf(tags) ?? tags['addr:housenumber']);
const outlineOf = ({ members }) =>
  members.filter(
    ({ type, role }) => type === 'way' && /^(outer|inner|exclave|enclave|)$/.test(role),
  );
const meetsMoscow = (parts) => boxesMeet(boxOfPositions(parts.flat()), MOSCOW_BOX);

// osmium gives a node that it lacks a position far off the globe.
const keptOf = (position) =>
  position && isInBox(pointOf(position), NODE_BOX) ? position : undefined;

/** A clipped way falls into the stretches whose nodes are there. */
function stretchesOf(positions) {
  const stretches = [[]];
  for (const position of positions) {
    if (position) stretches.at(-1).push(position);
    else stretches.push([]);
  }
  return stretches.filter((stretch) => stretch.length > 1);
}

/** A closed way's ring. If it is clipped, what is left of it. */
function ringOf(refs, positions) {
  const known = positions.slice(1).filter(Boolean);
  return refs[0] === refs.at(-1) && known.length > 2 ? [[known.at(-1), ...known]] : [];
}

function assembleRings(relation, memberLines) {
  const members = [...new Map(outlineOf(relation).map((way) => [way.ref, way])).values()];
  const join = (ways) => joinLines(ways.flatMap(({ ref }) => memberLines.get(ref) ?? []));
  const chains = join(members);
  if (members.every(({ ref }) => memberLines.get(ref)) && chains.every(isClosed)) {
    return { rings: largestFirst(chains), isComplete: chains.length > 0 };
  }
  // A hole whose outer ring is broken must not be taken for the area itself.
  const isHole = ({ role }) => role === 'inner' || role === 'enclave';
  const outers = join(members.filter((way) => !isHole(way))).filter(isClosed);
  const holes = join(members.filter(isHole)).filter(
    (hole) => isClosed(hole) && isInRings(pointOf(hole[0]), outers),
  );
  return { rings: largestFirst([...outers, ...holes]), isComplete: false };
}

/**
 * Calls `onElement` for each tagged thing in the Moscow box, with `{ tags }` and its `position`,
 * `lines` and `gates`, or `rings`, the largest first. Gives the administrative `boundaries`, and
 * `cutSign` if the file may be cut off. Nodes and relations are read first and ways after them,
 * so the file may be in any order.
 */
export async function readExtract(pbf, onElement, progress) {
  const nodes = createNodeStore();
  const gateIds = new Set();
  const relations = [];
  const memberLines = new Map();
  const streetOfHouse = new Map();
  const wayBlocks = new Set();
  const taggedNodes = [];
  const cutCheck = createCutCheck(pbf);

  const emit = ({ type, id, tags }, shape) => {
    const street = streetOfHouse.get(`${type}${id}`);
    onElement({ tags: street ? { 'addr:street': street, ...tags } : tags, ...shape });
  };

  function readNode(node) {
    if (!isInBox(node, NODE_BOX)) return;
    nodes.add(node);
    if (!node.tags || !isInBox(node, MOSCOW_BOX)) return;
    if (isGate(node.tags)) gateIds.add(node.id);
    // The relation that names such a house's street comes later in the file.
    if (node.tags['addr:housenumber'] && !node.tags['addr:street']) taggedNodes.push(node);
    else emit(node, { position: [node.lon, node.lat] });
  }

  function readRelation(relation) {
    const { tags = {}, members } = relation;
    if (isBoundary(tags) || isArea(tags)) {
      relations.push(relation);
      for (const { ref } of outlineOf(relation)) memberLines.set(ref, undefined);
    } else if (tags.type === 'associatedStreet' || tags.type === 'street') {
      const houses = members.filter(({ role }) => role === 'house' || role === 'address');
      for (const { type, ref } of houses) streetOfHouse.set(`${type}${ref}`, tags.name);
    }
  }

  function readWay(way) {
    const positions = way.refs.map(
      (ref, at) => nodes.positionOf(ref) ?? keptOf(way.positions?.[at]),
    );
    cutCheck.noteWay(way, positions);
    if (memberLines.has(way.id) && positions.length > 1 && positions.every(Boolean)) {
      memberLines.set(way.id, [positions]);
    }
    const lines = stretchesOf(positions);
    if (!way.tags || !meetsMoscow(lines)) return;
    const gates = way.tags.highway
      ? positions.filter((_, index) => gateIds.has(way.refs[index]))
      : [];
    emit(way, { lines, gates, rings: ringOf(way.refs, positions) });
  }

  for (const block of progress.over('Reading nodes', pbf.blocks)) {
    const elements = await pbf.readElements(block);
    cutCheck.readBlock(elements);
    for (const element of elements) {
      if (element.type === 'node') readNode(element);
      else if (element.type === 'relation') readRelation(element);
      else wayBlocks.add(block);
    }
  }
  for (const node of taggedNodes) emit(node, { position: [node.lon, node.lat] });
  for (const block of progress.over('Reading ways', [...wayBlocks])) {
    for (const element of await pbf.readElements(block)) {
      if (element.type === 'way') readWay(element);
    }
  }
  const cutSign = cutCheck.finish(nodes.countUnused());

  const boundaries = [];
  for (const relation of relations) {
    const { rings, isComplete } = assembleRings(relation, memberLines);
    if (isBoundary(relation.tags)) boundaries.push({ ...relation, rings, isComplete });
    else if (meetsMoscow(rings)) emit(relation, { rings });
  }
  return { boundaries, cutSign };
}
