import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { downloadError, rejectAsFull } from './errors';
import { newId } from './ids';
import { visitInSlices } from '../utils/slices';

// iOS moves the documents directory on an update, so only relative paths are ever stored.
const fileAt = (path) => new File(Paths.document, path);
const directoryAt = (path) => new Directory(Paths.document, path);

// A download reports a full disk and a broken connection alike, so the room left decides.
const NEARLY_FULL_BYTES = 10 * 1024 * 1024;

// Android's client gives up on a silent link after 10 s, before the app does.
const ANDROID_TIMEOUT = /timeout|timed out|after \d+ms/i;

async function moveInto(source, path) {
  try {
    const target = fileAt(path);
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await source.move(target, { overwrite: true });
  } catch (cause) {
    rejectAsFull(cause);
  }
}

async function withScratchFile(task) {
  const name = `${newId()}.part`;
  try {
    return await task(new File(Paths.cache, name));
  } finally {
    // A moved File points at its new place.
    const leftover = new File(Paths.cache, name);
    if (leftover.exists) leftover.delete();
  }
}

function rejectDownload(cause) {
  if (cause.name === 'AbortError') throw cause;
  const status = Number(/response has status:? (\d+)/.exec(cause.message)?.[1]) || undefined;
  if (!status && Paths.availableDiskSpace < NEARLY_FULL_BYTES) rejectAsFull(cause);
  const isStall = Platform.OS === 'android' && ANDROID_TIMEOUT.test(cause.message);
  throw Object.assign(downloadError(status, cause), { isStall });
}

/** Each call to the file system blocks the thread, and a pack has thousands of files. */
async function listFiles(root, rootPath) {
  const found = [];
  const entries = [{ entry: root, path: rootPath }];
  await visitInSlices(entries, ({ entry, path }) => {
    // It may have been removed between two slices.
    if (!entry.exists) return;
    if (entry instanceof File) found.push({ path, bytes: entry.size });
    else entries.push(...entry.list().map((one) => ({ entry: one, path: `${path}/${one.name}` })));
  });
  return found;
}

/** Files that the app keeps, by paths relative to its documents directory. */
export const files = {
  /** Moves a file out of the cache, which the system may purge. */
  keep: (sourceUri, path) => moveInto(new File(sourceUri), path),

  /** The bytes at `url`. `onProgress` is called while they arrive. */
  fetch: (url, { headers, signal, onProgress }) =>
    withScratchFile(async (part) => {
      await File.downloadFileAsync(url, part, { headers, signal, onProgress }).catch(
        rejectDownload,
      );
      return part.bytes();
    }),

  /** The file appears whole, or not at all. */
  write: (path, bytes) =>
    withScratchFile(async (part) => {
      await part.write(bytes);
      // On a nearly full disk Android writes what fits, and reports no error.
      if (part.size !== bytes.length) throw new Error('The file was cut short.');
      await moveInto(part, path);
    }).catch(rejectAsFull),

  /** Its bytes, or null. */
  async read(path) {
    const file = fileAt(path);
    return file.exists ? file.bytes() : null;
  },

  exists: async (path) => fileAt(path).exists,

  list: async (path) => listFiles(directoryAt(path), path.replace(/\/$/, '')),

  async remove(path) {
    [fileAt(path), directoryAt(path)].find((entry) => entry.exists)?.delete();
  },

  async uri(path) {
    const file = fileAt(path);
    return file.exists ? file.uri : null;
  },

  /** The native tile layer takes neither a scheme nor percent-encoding. */
  plainPath: (path) => decodeURIComponent(fileAt(path).uri.replace(/^file:\/\//, '')),

  /** A JPEG as a FormData value. */
  uploadPart: async (path) => ({ uri: fileAt(path).uri, name: 'photo.jpg', type: 'image/jpeg' }),
};
