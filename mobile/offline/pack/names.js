// A pack of format 1 has no file of houses. Until it is updated, Search uses its street names.
import { keysUnder, parseOrNull, readEach } from '../records';

const PREFIX = 'pack:names:';

export async function readNames(storage, version) {
  const keys = await keysUnder(storage, `${PREFIX}${version}:`);
  return (await readEach(storage, keys)).flatMap((text) => parseOrNull(text) ?? []);
}

export async function removeNames(storage) {
  await storage.remove(await keysUnder(storage, PREFIX));
}
