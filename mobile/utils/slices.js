const SLICE_MS = 12;

/**
 * Visits every item, those added on the way included, and lets touches and drawing have the
 * thread between slices.
 */
export async function visitInSlices(items, visit) {
  let sliceEnd = performance.now() + SLICE_MS;
  for (const item of items) {
    visit(item);
    if (performance.now() < sliceEnd) continue;
    await new Promise((resolve) => setTimeout(resolve));
    sliceEnd = performance.now() + SLICE_MS;
  }
}
