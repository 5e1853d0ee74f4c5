// Photos on the device. A file's path says which photo and which spot it belongs to, so the
// folder is its own index and the two can never disagree.
import { createStore } from 'zustand/vanilla';
import { downloadChecked, hasBytesAt } from './checkedDownload';

const PHOTOS_DIR = 'photos';
const NO_SPOT = 'other';
const LIMITS = { bytes: 200e6, files: 3000 };
// Photos fetched ahead leave room for the ones that the driver is looking at.
const AHEAD_SHARE = 0.75;

const nameOf = (url) => url.replace(/[^\w.-]+/g, '_');
const urlsOf = (spot) =>
  (spot?.photos ?? []).flatMap(({ url, thumbnailUrl }) => [thumbnailUrl, url]).filter(Boolean);
const totalBytes = (entries) => entries.reduce((sum, { bytes }) => sum + bytes, 0);
const isWholeJpeg = (bytes) =>
  hasBytesAt(bytes, 0, [0xff, 0xd8]) && hasBytesAt(bytes, bytes.length - 2, [0xff, 0xd9]);

export function createPhotoCache({ api, files, limits = LIMITS }) {
  /** `saved` of the `wanted` photos of favourites and own spots are here. `bytes` counts all. */
  const store = createStore(() => ({ bytes: 0, wanted: 0, saved: 0 }));
  // By name, the least recently used first.
  const entries = new Map();
  const downloads = new Map();
  let wanted = [];
  let wantedNames = new Set();
  let stopper = new AbortController();
  let listing;

  function publish() {
    const saved = wanted.filter(({ url }) => entries.has(nameOf(url))).length;
    store.setState({ bytes: totalBytes([...entries.values()]), wanted: wanted.length, saved });
  }

  async function readFolder() {
    for (const { path, bytes } of await files.list(PHOTOS_DIR)) {
      const [, spotId, name] = path.split('/');
      entries.set(name, { name, path, bytes, spotId });
    }
    publish();
  }
  const ready = () => (listing ??= readFolder());

  async function drop(dropped) {
    for (const { name } of dropped) entries.delete(name);
    publish();
    for (const { path } of dropped) await files.remove(path);
  }

  function fits(list, share = 1) {
    return list.length <= limits.files * share && totalBytes(list) <= limits.bytes * share;
  }

  function evict() {
    const all = [...entries.values()];
    let [count, bytes] = [all.length, totalBytes(all)];
    const dropped = [];
    for (const entry of all) {
      if (count <= limits.files && bytes <= limits.bytes) break;
      if (wantedNames.has(entry.name)) continue;
      dropped.push(entry);
      count--;
      bytes -= entry.bytes;
    }
    return drop(dropped);
  }

  async function download(name, url, spotId) {
    const path = `${PHOTOS_DIR}/${spotId}/${name}`;
    const options = { signal: stopper.signal, isValid: isWholeJpeg, headers: api.authHeaders() };
    const bytes = await downloadChecked(files, api.url(url), path, options);
    entries.set(name, { name, path, bytes, spotId });
    await evict();
    return path;
  }

  /** The path of the photo's file, downloaded if it is not here. */
  async function fetchPhoto(url, spotId) {
    await ready();
    const name = nameOf(url);
    const entry = entries.get(name);
    // Another browser tab may have cleared the folder.
    if (entry && (await files.exists(entry.path))) {
      entries.delete(name);
      entries.set(name, entry);
      return entry.path;
    }
    if (!downloads.has(name)) {
      downloads.set(
        name,
        download(name, url, spotId ?? NO_SPOT).finally(() => downloads.delete(name)),
      );
    }
    return downloads.get(name);
  }

  return {
    store,
    fetchPhoto,

    /** Starts from what is in the folder, which is read at first need. */
    open() {
      entries.clear();
      listing = undefined;
    },

    /** Takes a file that the device already has as the avatar at `url`, in place of a download. */
    async adoptAvatar(url, localPath) {
      const [bytes] = await Promise.all([files.read(localPath), ready()]);
      const name = nameOf(url);
      if (!bytes || entries.has(name)) return;
      const path = `${PHOTOS_DIR}/${NO_SPOT}/${name}`;
      await files.write(path, bytes);
      entries.set(name, { name, path, bytes: bytes.length, spotId: NO_SPOT });
      publish();
    },

    /** Names the spots whose photos are never evicted. */
    async want(spots) {
      await ready();
      wanted = spots.flatMap((spot) => spot.photos).filter(({ url }) => url);
      wantedNames = new Set(spots.flatMap(urlsOf).map(nameOf));
      publish();
    },

    /** Downloads the wanted photos while there is room. One that the server refuses is passed over. */
    async fetchAhead() {
      const { signal } = stopper;
      for (const { spotId, ...photo } of wanted) {
        for (const url of urlsOf({ photos: [photo] })) {
          if (entries.has(nameOf(url))) continue;
          const held = [...entries.values()].filter(({ name }) => wantedNames.has(name));
          if (signal.aborted || !fits(held, AHEAD_SHARE)) return;
          await fetchPhoto(url, spotId).catch((error) => {
            if (!['bad_answer', 'server_failed'].includes(error.code)) throw error;
          });
        }
      }
    },

    /**
     * Removes the photos that their spots no longer show. `readSpots(ids)` gives the spots that
     * exist, and `isWhole()` says whether the copy that it read from is still a whole one.
     */
    async dropWithdrawn(readSpots, isWhole) {
      await ready();
      const ofSpots = [...entries.values()].filter(({ spotId }) => spotId !== NO_SPOT);
      const spots = await readSpots([...new Set(ofSpots.map(({ spotId }) => spotId))]);
      const shown = new Set(spots.flatMap(urlsOf).map(nameOf));
      if (isWhole()) await drop(ofSpots.filter(({ name }) => !shown.has(name)));
    },

    /** Removes avatars and whatever else no spot vouches for, such as a moderator's queue. */
    async dropUnattached() {
      await ready();
      await drop([...entries.values()].filter(({ spotId }) => spotId === NO_SPOT));
    },

    async clear() {
      stopper.abort();
      stopper = new AbortController();
      await Promise.allSettled([ready(), ...downloads.values()]);
      entries.clear();
      await files.remove(PHOTOS_DIR);
      publish();
    },
  };
}
