import { parseOrNull } from '../records';

const KEY = 'pack:record';
/** Also covers the street names and the layout of the tiles, which only the record points to. */
const FORMAT = 1;

export const NO_RECORD = { installed: null, unfinished: null };

/** A pack of another format counts as none, and is downloaded again. */
export async function readRecord(storage) {
  const { format = 1, ...record } = { ...NO_RECORD, ...parseOrNull(await storage.get(KEY)) };
  return format === FORMAT ? record : NO_RECORD;
}

export const writeRecord = (storage, { installed, unfinished }) =>
  storage.set(KEY, JSON.stringify({ format: FORMAT, installed, unfinished }));

export const removeRecord = (storage) => storage.remove([KEY]);
