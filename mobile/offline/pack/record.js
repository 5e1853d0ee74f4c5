import { fromRecord, versionOf } from '../formats';
import { parseOrNull } from '../records';

const KEY = 'pack:record';
const OFFER_KEY = 'pack:offer';
const NEW_FILES_KEY = 'pack:newFiles';

export const NO_RECORD = { installed: null, unfinished: null };

/** A pack from a later app counts as none, and is downloaded again. */
export async function readRecord(storage) {
  const { format = 1, ...value } = { ...NO_RECORD, ...parseOrNull(await storage.get(KEY)) };
  return fromRecord('pack', { format, value }) ?? NO_RECORD;
}

export const writeRecord = (storage, { installed, unfinished }) =>
  storage.set(KEY, JSON.stringify({ format: versionOf('pack'), installed, unfinished }));

export const removeRecord = (storage) => storage.remove([KEY, OFFER_KEY, NEW_FILES_KEY]);

/** The mark of a download whose files no launch has looked at yet. */
export const newFilesMark = {
  set: (storage) => storage.set(NEW_FILES_KEY, 'true'),
  isSet: async (storage) => Boolean(await storage.get(NEW_FILES_KEY)),
  remove: (storage) => storage.remove([NEW_FILES_KEY]),
};

/** What the server last offered, so that the online map asks for the right version from the start. */
export async function readOffer(storage) {
  const { format, offer } = parseOrNull(await storage.get(OFFER_KEY)) ?? {};
  return format === versionOf('pack') ? offer : null;
}

/** Never rejects: the server can be asked again. */
export const writeOffer = (storage, offer) =>
  storage.set(OFFER_KEY, JSON.stringify({ format: versionOf('pack'), offer })).catch(() => {});
