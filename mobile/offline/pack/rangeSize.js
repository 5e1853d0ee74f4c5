// Some networks pass the first 16 kB of a connection and then freeze. So a stall shrinks the ranges
// to what such a link passes, and ranges that arrive grow them again.

// Headers and a TLS handshake take the rest of the 16 kB.
export const SMALL_RANGE_BYTES = 10_000;
export const LARGEST_RANGE_BYTES = 512_000;
const FIRST_PATIENCE = 8;

export function createRangeSize() {
  let size = LARGEST_RANGE_BYTES;
  // So many full ranges must arrive before the next size is tried.
  let patience = FIRST_PATIENCE;
  let arrivals = 0;
  let isUntried = false;

  return {
    current: () => size,

    noteArrival(length) {
      if (length < size || size === LARGEST_RANGE_BYTES) return;
      if (isUntried) patience = FIRST_PATIENCE;
      isUntried = ++arrivals >= patience;
      if (!isUntried) return;
      size = Math.min(LARGEST_RANGE_BYTES, 2 * size);
      arrivals = 0;
    },

    noteStall(asked) {
      // It was asked for before the size last changed.
      if (asked !== size) return;
      // Each failed try costs a whole wait, so they get rare quickly.
      if (isUntried) patience *= 16;
      [size, arrivals, isUntried] = [SMALL_RANGE_BYTES, 0, false];
    },
  };
}
