// The format has no end mark, so a file that is cut exactly between two blocks still reads.
// But extracts list nodes, then ways, then relations, and an element without tags exists only to
// be part of a later one. A cut leaves such elements loose. So do mappers, by mistake: loose
// elements alone prove nothing, and count only beside what the file has lost (see losses.js).

// What osmium and Osmosis put in each block but the last of its type.
const FULL_BLOCK = 8000;

export function createCutCheck(pbf) {
  const counts = { node: 0, way: 0, relation: 0 };
  const looseWays = new Set();
  let placedWays = 0;
  let hasBareNodes = false;
  let endsInFullRelations = false;

  return {
    readBlock(elements) {
      const relationsBefore = counts.relation;
      for (const { type, id, tags, members = [] } of elements) {
        counts[type]++;
        if (type === 'node' && !tags) hasBareNodes = true;
        if (type === 'way' && !tags) looseWays.add(id);
        for (const member of members) if (member.type === 'way') looseWays.delete(member.ref);
      }
      endsInFullRelations = counts.relation - relationsBefore === FULL_BLOCK;
    },

    /** `positions` has a gap for each node that the file lacks, or that lies far from Moscow. */
    noteWay(way, positions) {
      if (way.positions || positions.every(Boolean)) placedWays++;
    },

    /**
     * Refuses a file that lacks its ways or their nodes. Gives any other sign of a cut, in words.
     * `looseNodes` counts the nodes with no tags that no way uses.
     */
    finish(looseNodes) {
      if (hasBareNodes && counts.way === 0) {
        throw pbf.refuse('is cut off: it has nodes but no ways. Download it again');
      }
      if (!hasBareNodes && placedWays < counts.way / 2) {
        throw pbf.refuse(
          'has ways without their nodes, as `osmium tags-filter -R` leaves them. Filter it without -R',
        );
      }
      const loose = looseNodes + looseWays.size;
      if (counts.relation === 0 && loose > 0) {
        return `it has no relations, and ${loose} nodes and ways belong to nothing`;
      }
      if (endsInFullRelations && looseWays.size > 0) {
        return `it ends with a full block, and ${looseWays.size} ways belong to no relation`;
      }
      return null;
    },
  };
}
