/** The version of everything that this folder stores. docs/offline.md describes it. */
const FORMAT = 1;

// At most three bytes a character, so well inside the 2 MB that Android can read back.
const PART_CHARACTERS = 400_000;

export function parseOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export const encodeRecord = (value) => JSON.stringify({ format: FORMAT, value });

/** The value, or null if the text is missing, damaged or of another format. */
export function decodeRecord(text) {
  const record = parseOrNull(text);
  return record?.format === FORMAT ? (record.value ?? null) : null;
}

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
export function largeRecord({ storage, newId }, key) {
  async function removeParts(kept = []) {
    const stored = await keysUnder(storage, `${key}/`);
    await storage.remove(stored.filter((partKey) => !kept.includes(partKey)));
  }

  return {
    read: () =>
      storage.lock(key, async () => {
        const partKeys = decodeRecord((await readEach(storage, [key]))[0]);
        return partKeys && parseOrNull((await readEach(storage, partKeys)).join(''));
      }),
    write: (value) =>
      storage.lock(key, async () => {
        const parts = splitText(JSON.stringify(value)).map((part) => [`${key}/${newId()}`, part]);
        const partKeys = parts.map(([partKey]) => partKey);
        try {
          await storage.setMany(parts);
          await storage.set(key, encodeRecord(partKeys));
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
