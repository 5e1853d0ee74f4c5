// The offline map. An update is written beside the pack in use, and the stored record moves to it
// only once every file is there, so the pack in use survives whatever happens to an update.
import { isSameValue } from '@free-parking-map/rules/collections';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { causeOf, STALL_MS } from '../checkedDownload';
import { fetchVersion } from './fetchVersion';
import {
  filePath,
  foldersOf,
  isWhole,
  keepOnly,
  listStored,
  packDir,
  PACKS_DIR,
  totalsByFolder,
} from './folders';
import { fetchManifest, isSameMap } from './manifest';
import { readNames, removeNames } from './names';
import { createRangeSize } from './rangeSize';
import {
  newFilesMark,
  NO_RECORD,
  readOffer,
  readRecord,
  removeRecord,
  writeOffer,
  writeRecord,
} from './record';
import { createTransfer } from './transfer';

// Format 1 kept these around favourites.
const DEEP_ZOOMS = [16, 17];

/** The named files that can be read. Those of an unfinished download serve where the pack has none. */
export const storedFiles = ({ installed, unfinished }) => ({
  ...unfinished?.files,
  ...installed?.files,
});

/** `device` is `{ api, files, storage, now }`. */
export function createPack(device) {
  const { api, files, storage, now } = device;
  /**
   * `installed` is the pack in use and `unfinished` a download that has yet to end; both are stored.
   * `offer` is what the server has, and `folders` the totals of what the last look found on the disk.
   * `error` is why the download stopped, until bytes arrive again. `revision` rises when tiles change.
   */
  const store = createStore(() => ({
    ...NO_RECORD,
    offer: null,
    folders: null,
    progress: null,
    error: null,
    revision: 0,
  }));
  const { getState, setState } = store;
  const rangeSize = createRangeSize();
  const oneAtATime = pLimit(1);
  let stopper = new AbortController();

  /** Jobs run one at a time, so that none writes into a folder that another removes. */
  const enqueue = (job) => oneAtATime(job, stopper.signal);
  const jobsEnded = () => enqueue(() => {});

  function stopJobs() {
    stopper.abort();
    stopper = new AbortController();
    setState({ progress: null });
  }

  async function saveRecord(changes) {
    await writeRecord(storage, { ...getState(), ...changes });
    setState(changes);
  }

  async function refreshOffer(signal) {
    const manifest = await fetchManifest(api, signal);
    const { version, hasStreets, bytes, tileCount } = manifest;
    const offer = { version, hasStreets, bytes, tileCount, files: manifest.files };
    if (!isSameValue(offer, getState().offer)) {
      setState({ offer });
      await writeOffer(storage, offer);
    }
    return manifest;
  }

  /** A pack that has lost files is marked, and mended like an unfinished download. */
  async function inspect() {
    const stored = await listStored(files);
    const folders = totalsByFolder(stored);
    const { installed, unfinished } = getState();
    setState({ folders });
    if (!installed || installed.isDamaged || isWhole(installed, stored)) return;
    // A restored backup may bring the record without the files.
    const isGone = !foldersOf(installed).some((folder) => folders[folder]);
    const mending = unfinished ?? { version: installed.version, files: {}, onMobileData: false };
    setState(
      isGone
        ? { installed: null }
        : { installed: { ...installed, isDamaged: true }, unfinished: mending },
    );
    await saveRecord({});
  }

  async function install(onMobileData, signal) {
    const whileWanted = (changes) => signal.aborted || setState(changes);
    const onStall = () => whileWanted({ error: 'stalled' });
    const saveUnfinished = (version, storedSoFar = {}) =>
      saveRecord({ unfinished: { version, files: storedSoFar, onMobileData } });
    const job = {
      files,
      signal,
      fetchRange: createTransfer(device, { rangeSize, signal, onStall }),
      onArrival: () => getState().error && whileWanted({ error: null }),
      onProgress: (progress) => whileWanted({ progress }),
    };
    function askServer() {
      const timer = setTimeout(onStall, STALL_MS);
      return refreshOffer(signal).finally(() => clearTimeout(timer));
    }

    // Before the first call, so that a download which fails at once is resumed too.
    const { unfinished, offer } = getState();
    await saveUnfinished((unfinished ?? offer)?.version, unfinished?.files);
    let manifest = await askServer();
    await newFilesMark.set(storage);
    let fetched;
    // An import during the download leaves a mix of two maps, which is not called ready.
    while (!isSameMap(fetched, manifest)) {
      const { version, hasStreets, tileCount, files: named } = manifest;
      if (version !== getState().unfinished.version) await saveUnfinished(version);
      const bytes = await fetchVersion(manifest, {
        ...job,
        installed: getState().installed,
        onFiles: () => saveUnfinished(version, named),
      });
      fetched = { version, hasStreets, tileCount, bytes, files: named, downloadedAt: now() };
      manifest = await askServer();
    }
    await saveRecord({ installed: fetched, unfinished: null });
    await removeNames(storage);
    for (const zoom of DEEP_ZOOMS) await files.remove(`${packDir(fetched.version)}/${zoom}`);
    await keepOnly(files, [fetched]);
  }

  /** Never rejects: a failure's cause is kept as `error`. */
  function start(onMobileData) {
    stopJobs();
    setState({ progress: { done: 0, total: 0, bytes: 0, percent: 0 } });
    return enqueue(async (signal) => {
      const error = await install(onMobileData, signal).then(() => null, causeOf);
      await inspect().catch(() => {});
      if (!signal.aborted) setState({ progress: null, error });
      setState(({ revision }) => ({ revision: revision + 1 }));
    });
  }

  /** Looks at what is on the disk. A download under way does so when it ends. */
  const checkFiles = async () => (getState().progress ? undefined : enqueue(inspect));

  return {
    store,
    checkFiles,
    checkServer: () => refreshOffer(),

    async open() {
      stopJobs();
      await jobsEnded();
      const [record, offer] = await Promise.all([readRecord(storage), readOffer(storage)]);
      setState({ ...record, offer, folders: null, error: null });
    },

    /** Removes what a power cut left empty, if a download has run since the last such look. */
    checkNewFiles: () =>
      enqueue(async () => {
        if (!(await newFilesMark.isSet(storage))) return;
        await listStored(files);
        await newFilesMark.remove(storage);
      }),

    /** Downloads, resumes, mends or updates, at the driver's word. */
    download({ onMobileData }) {
      if (getState().progress) return jobsEnded();
      setState({ error: null });
      return start(onMobileData);
    },

    /** Takes up an unfinished download. Its `error` stands until bytes arrive. */
    resume() {
      const { progress, unfinished } = getState();
      return progress || !unfinished ? jobsEnded() : start(unfinished.onMobileData);
    },

    /** Stops, and keeps what has come for the next download. */
    pause: stopJobs,

    cancel() {
      stopJobs();
      return enqueue(async () => {
        // Files go first: on a full disk the record could not be written before.
        await keepOnly(files, [getState().installed]);
        await saveRecord({ unfinished: null, error: null });
        await inspect();
      });
    },

    clear() {
      stopJobs();
      return enqueue(async () => {
        setState({ ...NO_RECORD, folders: {}, error: null });
        // Files go first: on a full iPhone the record could not be removed before.
        await files.remove(PACKS_DIR);
        await removeRecord(storage);
        await removeNames(storage);
      });
    },

    /** The bytes of one of `storedFiles`, or null. */
    async readFile(name) {
      const file = storedFiles(getState())[name];
      if (!file) return null;
      const bytes = await files.read(filePath(name, file));
      if (bytes?.length === file.bytes) return bytes;
      checkFiles().catch(() => {});
      return null;
    },

    readNames: (version) => readNames(storage, version),
  };
}
