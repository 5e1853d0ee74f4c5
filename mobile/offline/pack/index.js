// The offline map. Each version has a folder of its own, and the stored record moves to it only
// once every file is there, so the pack in use survives whatever happens to an update.
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { fetchManifest, MAX_PLACES, tilesAroundPlaces, tilesOfManifest } from './manifest';
import { downloadNames, keepOnlyNames, readNames } from './names';
import { NO_RECORD, readRecord, removeRecord, writeRecord } from './record';
import { downloadTiles, keepOnlyPacks, packDir, PACKS_DIR, tilePath } from './tileFiles';

const TILES_PER_REPORT = 10;

const placeName = ({ lat, lon }) => `${lat},${lon}`;

/** `device` is `{ api, files, storage, now }`. */
export function createPack(device) {
  const { api, files, storage, now } = device;
  /**
   * `installed` is the whole pack in use and `unfinished` a download that has yet to end; both are
   * stored. `offer` is what the server has. `revision` rises when the files in use change.
   */
  const store = createStore(() => ({
    ...NO_RECORD,
    offer: null,
    progress: null,
    error: null,
    revision: 0,
  }));
  const { getState, setState } = store;
  const filesChanged = () => setState(({ revision }) => ({ revision: revision + 1 }));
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
    setState({ offer: { version, hasStreets, bytes, tileCount } });
    return manifest;
  }

  async function fetchVersion(manifest, { places, onMobileData }, signal) {
    const { version, hasStreets } = manifest;
    const sizes = await keepOnlyPacks(files, [version, getState().installed?.version]);
    await saveRecord({ unfinished: { version, onMobileData } });
    const tiles = [...tilesOfManifest(manifest), ...tilesAroundPlaces(hasStreets ? places : [])];
    const missing = tiles.filter((tile) => !sizes.has(tilePath(packDir(version), tile)));
    const held = [...sizes].filter(([path]) => path.startsWith(`${packDir(version)}/`));
    let done = tiles.length - missing.length;
    let bytes = held.reduce((sum, [, size]) => sum + size, 0);
    const report = () =>
      signal.aborted || setState({ progress: { done, total: tiles.length, bytes } });
    function onTile(size) {
      bytes += size;
      if (++done % TILES_PER_REPORT === 0) report();
    }
    report();
    await downloadTiles(device, { version, tiles: missing, signal, onTile });
    bytes += await downloadNames(device, version, signal);
    const tileCount = held.length + missing.length;
    return {
      version,
      hasStreets,
      tileCount,
      bytes,
      firstTile: tiles[0],
      places: hasStreets ? places.slice(0, MAX_PLACES).map(placeName) : [],
      downloadedAt: now(),
    };
  }

  async function install(options, signal) {
    let manifest = await refreshOffer(signal);
    let installed;
    // An import during the download leaves a mix of two maps, which is not called ready.
    while (installed?.version !== manifest.version) {
      installed = await fetchVersion(manifest, options, signal);
      manifest = await refreshOffer(signal);
    }
    await saveRecord({ installed, unfinished: null });
    await removeUnused();
  }

  async function removeUnused() {
    const version = getState().installed?.version;
    await keepOnlyPacks(files, [version]);
    await keepOnlyNames(storage, version);
  }

  return {
    store,

    async open() {
      stopJobs();
      await jobsEnded();
      const record = await readRecord(storage);
      const { version, firstTile } = record.installed ?? {};
      // A restored backup may bring the record without the files.
      const isThere = firstTile && (await files.exists(tilePath(packDir(version), firstTile)));
      setState({
        ...record,
        installed: isThere ? record.installed : null,
        offer: null,
        error: null,
      });
    },

    checkServer: () => refreshOffer(),

    /** Downloads, resumes or updates. Never rejects: a failure's code is kept as `error`. */
    download(options) {
      if (getState().progress) return jobsEnded();
      stopJobs();
      setState({ error: null, progress: { done: 0, total: 0, bytes: 0 } });
      return enqueue(async (signal) => {
        const error = await install(options, signal).then(
          () => null,
          ({ code }) => code ?? 'unknown',
        );
        if (!signal.aborted) setState({ progress: null, error });
        filesChanged();
      });
    },

    /** Stops, and keeps what has come for the next download. */
    pause: stopJobs,

    cancel() {
      stopJobs();
      return enqueue(async () => {
        // Files go first: on a full disk the record could not be written before.
        await removeUnused();
        await saveRecord({ unfinished: null, error: null });
      });
    },

    /** Adds the closer zooms around `allPlaces` to the pack in use, and forgets any other place. */
    keepCloseTilesAround(allPlaces) {
      return enqueue(async (signal) => {
        const { installed } = getState();
        if (!installed?.hasStreets) return;
        // Looking for a file blocks a phone's thread, so the record names the places that are done.
        const places = allPlaces.slice(0, MAX_PLACES);
        const done = new Set(installed.places);
        const fresh = places.filter((place) => !done.has(placeName(place)));
        if (fresh.length === 0 && done.size <= places.length) return;
        const { version } = installed;
        const tiles = [];
        for (const tile of tilesAroundPlaces(fresh)) {
          if (!(await files.exists(tilePath(packDir(version), tile)))) tiles.push(tile);
        }
        const next = { ...installed };
        function onTile(size) {
          next.bytes += size;
          next.tileCount++;
        }
        try {
          await downloadTiles(device, { version, tiles, signal, onTile });
          next.places = places.map(placeName);
        } finally {
          await saveRecord({ installed: next });
          if (next.tileCount > installed.tileCount) filesChanged();
        }
      });
    },

    clear() {
      stopJobs();
      return enqueue(async () => {
        await removeRecord(storage);
        setState({ ...NO_RECORD, error: null });
        await files.remove(PACKS_DIR);
        await keepOnlyNames(storage);
      });
    },

    readNames: (version) => readNames(storage, version),
  };
}
