/** The value of `key` in `map`, made and stored the first time that it is asked for. */
export function remember(map, key, make) {
  if (!map.has(key)) map.set(key, make());
  return map.get(key);
}
