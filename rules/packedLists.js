// A list in the pack's binary files: its length, then its items.

export function writeList(pbf, items, writeItem) {
  pbf.writeVarint(items.length);
  for (const item of items) writeItem(item);
}

export function readList(pbf, readItem) {
  const items = [];
  for (let left = pbf.readVarint(); left > 0; left--) items.push(readItem());
  return items;
}
