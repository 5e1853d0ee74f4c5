const UNITS_PER_DEGREE = 1e7;

function doubled(array) {
  const larger = new array.constructor(array.length * 2);
  larger.set(array);
  return larger;
}

/** Positions by node id at 17 bytes a node: a Map takes six times that, and ends at 16 million. */
export function createNodeStore() {
  let ids = new Float64Array(1024);
  let lons = new Int32Array(1024);
  let lats = new Int32Array(1024);
  // 1 for a node that has no tags and has not been asked for.
  let idle = new Uint8Array(1024);
  let count = 0;
  let isSorted = true;

  function sort() {
    const order = new Uint32Array(count).map((_, index) => index).sort((a, b) => ids[a] - ids[b]);
    const reordered = (array) => array.slice(0, count).map((_, index) => array[order[index]]);
    [ids, lons, lats, idle] = [ids, lons, lats, idle].map(reordered);
    isSorted = true;
  }

  return {
    add({ id, lon, lat, tags }) {
      if (count === ids.length) [ids, lons, lats, idle] = [ids, lons, lats, idle].map(doubled);
      if (count > 0 && id < ids[count - 1]) isSorted = false;
      ids[count] = id;
      lons[count] = Math.round(lon * UNITS_PER_DEGREE);
      lats[count] = Math.round(lat * UNITS_PER_DEGREE);
      idle[count] = tags ? 0 : 1;
      count++;
    },

    /** `[lon, lat]`, or undefined for a node that the extract lacks. */
    positionOf(id) {
      if (!isSorted) sort();
      for (let low = 0, high = count - 1; low <= high;) {
        const middle = (low + high) >>> 1;
        if (ids[middle] < id) low = middle + 1;
        else if (ids[middle] > id) high = middle - 1;
        else {
          idle[middle] = 0;
          return [lons[middle] / UNITS_PER_DEGREE, lats[middle] / UNITS_PER_DEGREE];
        }
      }
      return undefined;
    },

    countUnused: () => idle.reduce((sum, flag) => sum + flag, 0),
  };
}
