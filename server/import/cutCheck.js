// The format has no end mark, so a file that is cut exactly between two blocks still reads.
// But extracts list nodes, then ways, then relations, and an element without tags exists only to
// be part of a later one. A cut leaves such elements loose.

// Mappers leave a few loose by mistake.
const MOST_LOOSE = 50;
// What osmium and Osmosis put in each block but the last of its type.
const FULL_BLOCK = 8000;

export function createCutCheck(pbf) {
  const counts = { node: 0, way: 0, relation: 0 };
  const looseWays = new Set();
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

    /** Refuses a file that was cut. `looseNodes` counts the nodes with no tags that no way uses. */
    finish(looseNodes) {
      const refuse = (sign, ifWhole) => {
        const advice = ifWhole
          ? `Download it again or, if it is whole, ${ifWhole}`
          : 'Download it again';
        throw pbf.refuse(`seems cut off: ${sign}. ${advice}`);
      };
      if (hasBareNodes && counts.way === 0) refuse('it has nodes but no ways');
      const loose = looseNodes + looseWays.size;
      if (counts.relation === 0 && loose > MOST_LOOSE) {
        refuse(
          `it has no relations, and ${loose} nodes and ways belong to nothing`,
          'use one that keeps its relations',
        );
      }
      // A whole file ends like this on one day in 8,000, and the next day's does not.
      if (endsInFullRelations && looseWays.size > 0) {
        refuse(
          `it ends with a full block, and ${looseWays.size} ways belong to no relation`,
          "take another day's",
        );
      }
    },
  };
}
