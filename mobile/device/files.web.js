import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';
import { downloadError, rejectAsFull } from './errors';

const blobs = createStore('free-parking-map-files', 'files');
// An object URL pins its blob until it is revoked, so only the most recent ones are kept.
const MAX_OBJECT_URLS = 1000;
const objectUrls = new Map();

const asDirectory = (path) => path.replace(/\/?$/, '/');
const inside = (path) => IDBKeyRange.bound(asDirectory(path), `${asDirectory(path)}\uffff`);

function revoke(path) {
  if (objectUrls.has(path)) URL.revokeObjectURL(objectUrls.get(path));
  objectUrls.delete(path);
}

async function save(path, blob) {
  await set(path, blob, blobs).catch(rejectAsFull);
  revoke(path);
}

function rejectDownload(cause) {
  throw cause.name === 'AbortError' ? cause : downloadError(undefined, cause);
}

export const files = {
  keep: async (sourceUri, path) => save(path, await (await fetch(sourceUri)).blob()),

  async fetch(url, { headers, signal, onProgress }) {
    // What is fetched is stored by the caller, and the browser's cache would rewrite a range.
    const response = await fetch(url, { headers, signal, cache: 'no-store' }).catch(rejectDownload);
    if (!response.ok) throw downloadError(response.status);
    const watch = new TransformStream({
      transform(chunk, onward) {
        onProgress();
        onward.enqueue(chunk);
      },
    });
    const body = new Response(response.body?.pipeThrough(watch));
    return new Uint8Array(await body.arrayBuffer().catch(rejectDownload));
  },

  write: (path, bytes) => save(path, new Blob([bytes])),

  async read(path) {
    const blob = await get(path, blobs);
    return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
  },

  exists: async (path) =>
    (await blobs('readonly', (store) => promisifyRequest(store.count(path)))) > 0,

  async list(path) {
    const [paths, found] = await blobs('readonly', (store) =>
      Promise.all(
        [store.getAllKeys(inside(path)), store.getAll(inside(path))].map(promisifyRequest),
      ),
    );
    return paths.map((filePath, index) => ({ path: filePath, bytes: found[index].size }));
  },

  async remove(path) {
    await Promise.all([del(path, blobs), del(inside(path), blobs)]);
    for (const known of [...objectUrls.keys()]) {
      if (known === path || known.startsWith(asDirectory(path))) revoke(known);
    }
  },

  async uri(path) {
    const blob = await get(path, blobs);
    if (!blob) return null;
    const url = objectUrls.get(path) ?? URL.createObjectURL(blob);
    objectUrls.delete(path);
    objectUrls.set(path, url);
    if (objectUrls.size > MAX_OBJECT_URLS) revoke(objectUrls.keys().next().value);
    return url;
  },

  uploadPart: async (path) =>
    new File([await get(path, blobs)], 'photo.jpg', { type: 'image/jpeg' }),
};
