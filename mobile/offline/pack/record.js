import { fromRecord, versionOf } from '../formats';
import { parseOrNull } from '../records';

const KEY = 'pack:record';

export const NO_RECORD = { installed: null, unfinished: null };

/** A pack from a later app counts as none, and is downloaded again. */
export async function readRecord(storage) {
  const { format = 1, ...value } = { ...NO_RECORD, ...parseOrNull(await storage.get(KEY)) };
  return fromRecord('pack', { format, value }) ?? NO_RECORD;
}

export const writeRecord = (storage, { installed, unfinished }) =>
  storage.set(KEY, JSON.stringify({ format: versionOf('pack'), installed, unfinished }));

export const removeRecord = (storage) => storage.remove([KEY]);
