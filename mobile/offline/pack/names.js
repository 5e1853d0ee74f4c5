import { keysUnder, parseOrNull, readEach } from '../records';
import { badAnswer } from './manifest';

const PREFIX = 'pack:names:';
// Far below the 2 MB that Android can read as one value.
const NAMES_PER_VALUE = 2000;

const prefixOf = (version) => `${PREFIX}${version}:`;

/** Stores the street and metro names of `version`, and gives their size in characters. */
export async function downloadNames({ api, storage }, version, signal) {
  const { names } = await api.get('/tiles/names.json', { signal });
  if (!Array.isArray(names)) throw badAnswer();
  let size = 0;
  for (let from = 0; from < names.length; from += NAMES_PER_VALUE) {
    const text = JSON.stringify(names.slice(from, from + NAMES_PER_VALUE));
    await storage.set(`${prefixOf(version)}${from}`, text);
    size += text.length;
  }
  return size;
}

export async function readNames(storage, version) {
  const keys = await keysUnder(storage, prefixOf(version));
  return (await readEach(storage, keys)).flatMap((text) => parseOrNull(text) ?? []);
}

/** With no `version`, removes them all. */
export async function keepOnlyNames(storage, version) {
  const keys = await keysUnder(storage, PREFIX);
  await storage.remove(keys.filter((key) => !version || !key.startsWith(prefixOf(version))));
}
