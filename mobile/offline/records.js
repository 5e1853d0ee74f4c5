import { fromRecord, toRecord } from './formats';

// At most three bytes a character, so well inside the 2 MB that Android can read back.
const PART_CHARACTERS = 400_000;

export function parseOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export const encodeRecord = (kind, value) => JSON.stringify(toRecord(kind, value));

/** The value in today's shape, or null if the text is missing, damaged or from a later app. */
export const decodeRecord = (kind, text) => fromRecord(kind, parseOrNull(text));

export const isSameJson = (one, other) =>
  one === other || JSON.stringify(one) === JSON.stringify(other);

export async function keysUnder(storage, prefix) {
  return (await storage.keys()).filter((key) => key.startsWith(prefix));
}

/** Like `getMany`, but a value that the platform cannot read is null and spoils no other. */
export function readEach(storage, keys) {
  return storage
    .getMany(keys)
    .catch(() => Promise.all(keys.map((key) => storage.get(key).catch(() => null))));
}

function splitText(text) {
  const parts = [];
  for (let start = 0; start < text.length;) {
    const cutsPair = text.codePointAt(start + PART_CHARACTERS - 1) > 0xffff;
    const end = start + PART_CHARACTERS + (cutsPair ? 1 : 0);
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

/** A value of any size. Its parts are written first, then the list of them, so it changes whole. */
export function largeRecord({ storage, newId }, kind, key) {
  async function removeParts(kept = []) {
    const stored = await keysUnder(storage, `${key}/`);
    await storage.remove(stored.filter((partKey) => !kept.includes(partKey)));
  }

  return {
    read: () =>
      storage.lock(key, async () => {
        const list = parseOrNull((await readEach(storage, [key]))[0]);
        if (!Array.isArray(list?.value)) return null;
        const value = parseOrNull((await readEach(storage, list.value)).join(''));
        return fromRecord(kind, { ...list, value });
      }),
    write: (value) =>
      storage.lock(key, async () => {
        const parts = splitText(JSON.stringify(value)).map((part) => [`${key}/${newId()}`, part]);
        const partKeys = parts.map(([partKey]) => partKey);
        try {
          await storage.setMany(parts);
          await storage.set(key, encodeRecord(kind, partKeys));
        } catch (error) {
          await storage.remove(partKeys);
          throw error;
        }
        await removeParts(partKeys);
      }),
    remove: () =>
      storage.lock(key, async () => {
        await storage.remove([key]);
        await removeParts();
      }),
  };
}
