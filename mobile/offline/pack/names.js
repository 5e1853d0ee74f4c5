import { badAnswer } from './manifest';

const PREFIX = 'pack:names:';
// Far below the 2 MB that Android can read as one value.
const NAMES_PER_VALUE = 2000;

const prefixOf = (version) => `${PREFIX}${version}:`;
const keysWith = async (storage, prefix) =>
  (await storage.keys()).filter((key) => key.startsWith(prefix));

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
  const keys = await keysWith(storage, prefixOf(version));
  const texts = await Promise.all(keys.map((key) => storage.get(key)));
  return texts.flatMap((text) => JSON.parse(text));
}

/** With no `version`, removes them all. */
export async function keepOnlyNames(storage, version) {
  const keys = await keysWith(storage, PREFIX);
  await storage.remove(keys.filter((key) => !version || !key.startsWith(prefixOf(version))));
}
