/** The value of `key` in `map`, made and stored the first time that it is asked for. */
export function remember(map, key, make) {
  if (!map.has(key)) map.set(key, make());
  return map.get(key);
}

/** Those of `names` that have a value in `object`. */
export function pick(object, names) {
  const picked = {};
  for (const name of names) if (object[name] !== undefined) picked[name] = object[name];
  return picked;
}

export const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value, name)]));

/** Whether two JSON values are equal, in whatever order their keys stand. */
export function isSameValue(one, other) {
  if (!one || !other || typeof one !== 'object' || typeof other !== 'object') return one === other;
  return Object.keys({ ...one, ...other }).every((key) => isSameValue(one[key], other[key]));
}

/** The first item with each key, in their order. */
export function firstOfEach(items, keyOf) {
  const firsts = new Map();
  for (const item of items) remember(firsts, keyOf(item), () => item);
  return [...firsts.values()];
}

/** `items` in lists of `size`, of which the last may be shorter. */
export const batchesOf = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, at) =>
    items.slice(at * size, (at + 1) * size),
  );

/** Of two in the middle, the greater. */
export const median = (numbers) =>
  [...numbers].sort((one, other) => one - other)[numbers.length >> 1];
