import { fromRecord, toRecord } from '../formats';
import { decodeRecord, encodeRecord, keysUnder, readEach } from '../records';
import { byOrder, OP_KINDS, pathsOf } from './kinds';
import { createNeverSentMark } from './neverSentMark';

export const QUEUE_PREFIX = 'queue/';
const OP_PREFIX = `${QUEUE_PREFIX}op/`;
// A change to several ops is written here first, since iOS may stop halfway through a multiSet.
const JOURNAL_KEY = `${QUEUE_PREFIX}journal`;
// Changes with every change, so that a tab knows when another has touched the queue.
const REVISION_KEY = `${QUEUE_PREFIX}revision`;

const keyOf = ({ accountId, id }) => `${OP_PREFIX}${accountId}/${id}`;

/** A record that this version cannot read stays on disk, and the driver is told of it. */
function readOp(key, text) {
  const op = decodeRecord('op', text);
  if (OP_KINDS[op?.kind]) return op;
  const [accountId, id] = key.slice(OP_PREFIX.length).split('/');
  const flagged = { state: 'failed', lastError: 'unreadable', attempts: 0 };
  return { id, accountId, order: 0, kind: 'unreadable', spotId: null, payload: {}, ...flagged };
}

const encodeJournal = ({ put, removedKeys }) =>
  encodeRecord('journal', { put: put.map((op) => toRecord('op', op)), removedKeys });

function decodeJournal(text) {
  const entry = decodeRecord('journal', text);
  const put = entry?.put.map((record) => fromRecord('op', record));
  return put?.every(Boolean) ? { ...entry, put } : null;
}

/** Every account's PendingOps, one stored value each. */
export function createOpStore({ storage, files, newId, onChange }) {
  const mark = createNeverSentMark({ storage, newId });
  let ops = new Map();
  let revision = null;
  let journal = null;

  function applyInMemory({ put, removedKeys }) {
    removedKeys.forEach((key) => ops.delete(key));
    put.forEach((op) => ops.set(keyOf(op), op));
  }

  async function applyOnDisk({ put, removedKeys }) {
    await storage.remove(removedKeys);
    await storage.setMany(put.map((op) => [keyOf(op), encodeRecord('op', op)]));
  }

  async function finishJournal() {
    if (!journal) return;
    await applyOnDisk(journal);
    await storage.remove([JOURNAL_KEY]);
    journal = null;
  }

  async function catchUp() {
    const [storedRevision] = await readEach(storage, [REVISION_KEY]);
    if (revision && storedRevision === revision) return;
    const keys = await keysUnder(storage, OP_PREFIX);
    const [journalText, ...texts] = await readEach(storage, [JOURNAL_KEY, ...keys]);
    ops = new Map(keys.map((key, index) => [key, readOp(key, texts[index])]));
    journal = decodeJournal(journalText);
    if (journal) applyInMemory(journal);
    revision = storedRevision;
  }

  async function write({ put = [], remove = [] }) {
    const entry = { put, removedKeys: remove.map(keyOf) };
    if (put.length + remove.length === 0) return;
    revision = newId();
    // A missing revision also makes other tabs look, and lets ops leave a nearly full disk.
    await storage.set(REVISION_KEY, revision).catch(() => storage.remove([REVISION_KEY]));
    await finishJournal();
    await mark.keepFor(put);
    if (put.length + remove.length === 1) await applyOnDisk(entry);
    else {
      await storage.set(JOURNAL_KEY, encodeJournal(entry));
      journal = entry;
      // The change is safe in the journal now; the next one will finish this if need be.
      await finishJournal().catch(() => {});
    }
    applyInMemory(entry);
    const kept = new Set(put.flatMap(pathsOf));
    const paths = remove.flatMap(pathsOf).filter((path) => !kept.has(path));
    await Promise.allSettled(paths.map((path) => files.remove(path)));
  }

  async function inTurn(task) {
    const result = await storage.lock(QUEUE_PREFIX, () => catchUp().then(task));
    await onChange();
    return result;
  }

  return {
    /** Oldest first. */
    opsOf: (accountId) =>
      [...ops.values()].filter((op) => op.accountId === accountId).sort(byOrder),

    accountIds: () => [...new Set([...ops.values()].map(({ accountId }) => accountId))],

    latest: (op) => ops.get(keyOf(op)),

    /** Stores all or none of the `{ put, remove }` that `plan(mark)` gives from the freshest ops. */
    change: (plan = () => ({})) =>
      inTurn(async () => {
        await mark.load();
        await write((await plan(mark.current())) || {});
      }),

    /** Notes that `op` may reach the server from now on. Gives it as it was, if it is still here. */
    beforeSending: (op) =>
      inTurn(async () => {
        await mark.load();
        const latest = ops.get(keyOf(op));
        if (latest?.neverSentMark === mark.current()) {
          await write({ put: [{ ...latest, neverSentMark: undefined }] }).catch(mark.drop);
        }
        return latest;
      }),
  };
}
