import path from 'node:path';
import { Platform } from 'react-native';

const CACHE = 'file:///cache/';
let installs = 0;
// With a space, as in Expo Go's paths, so that a uri is not a plain path.
const newDocuments = () => `file:///container%20${++installs}/Documents/`;

/** The test's handle on the file system. `files` maps a uri to its bytes. */
export const fileSystem = {
  files: new Map(),
  directories: new Set(),
  documents: newDocuments(),
  isFull: false,
  /** The most bytes of one file that a nearly full disk takes. */
  room: Infinity,
  /** Answers a download with `{ status, bytes, cutOff }`, or rejects. */
  serve: null,
  /** The uri that the folder picker gives, or null if the driver cancels. */
  pickedFolder: null,

  /** Puts a file in the cache directory, as a picker would, and gives its uri. */
  addToCache(name, bytes) {
    fileSystem.files.set(CACHE + name, Uint8Array.from(bytes));
    return CACHE + name;
  },

  urisIn: (folder) => [...fileSystem.files.keys()].filter((uri) => uri.includes(`/${folder}/`)),

  purgeCache: () => removeTree(CACHE),

  /** What an update of the app does on iOS. */
  moveDocuments() {
    const [from, to] = [fileSystem.documents, newDocuments()];
    const moved = (uri) => uri.replace(from, to);
    fileSystem.files = new Map([...fileSystem.files].map(([uri, bytes]) => [moved(uri), bytes]));
    fileSystem.directories = new Set([...fileSystem.directories].map(moved));
    fileSystem.documents = to;
  },

  reset() {
    Object.assign(fileSystem, {
      files: new Map(),
      directories: new Set(),
      isFull: false,
      room: Infinity,
    });
  },
};

function removeTree(prefix) {
  for (const entries of [fileSystem.files, fileSystem.directories]) {
    [...entries.keys()]
      .filter((uri) => uri.startsWith(prefix))
      .forEach((uri) => entries.delete(uri));
  }
}

const join = (parts) =>
  parts
    .map((part, index) => (part.uri ?? (index === 0 ? part : encodeURI(part))).replace(/\/$/, ''))
    .join('/');
const parentOf = (uri) => uri.replace(/[^/]+\/?$/, '');

class Entry {
  get name() {
    return decodeURIComponent(path.posix.basename(this.uri));
  }
  get parentDirectory() {
    return new Directory(parentOf(this.uri));
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (!fileSystem.pickedFolder) {
      const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
      throw Object.assign(new Error('Cancelled by the user'), { code });
    }
    fileSystem.directories.add(fileSystem.pickedFolder);
    return new Directory(fileSystem.pickedFolder);
  }
  createFile(name) {
    const file = new File(this, name);
    if (file.exists) throw new Error('The file exists');
    fileSystem.files.set(file.uri, new Uint8Array());
    return file;
  }
  constructor(...parts) {
    super();
    this.uri = `${join(parts)}/`;
  }
  get exists() {
    return [CACHE, fileSystem.documents].includes(this.uri) || fileSystem.directories.has(this.uri);
  }
  create({ intermediates, idempotent } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error('The directory exists');
    if (!this.uri.startsWith(fileSystem.documents)) throw new Error('Missing permission');
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    if (!this.parentDirectory.exists) throw new Error('No such directory');
    fileSystem.directories.add(this.uri);
  }
  list() {
    if (!this.exists) throw new Error('No such directory');
    const children = (uris) => [...uris].filter((uri) => parentOf(uri) === this.uri);
    return [
      ...children(fileSystem.directories).map((uri) => new Directory(uri)),
      ...children(fileSystem.files.keys()).map((uri) => new File(uri)),
    ];
  }
  delete() {
    if (!this.exists) throw new Error('No such directory');
    removeTree(this.uri);
  }
}

const OKHTTP_TIMEOUT_MS = 10_000;

/** Android's client gives up on a silent link by itself. */
function answerOf(url, { onProgress, ...options }) {
  let timer;
  return new Promise((resolve, reject) => {
    function wait() {
      clearTimeout(timer);
      if (Platform.OS !== 'android') return;
      timer = setTimeout(reject, OKHTTP_TIMEOUT_MS, new Error('SocketTimeoutException: timeout'));
    }
    function noteProgress() {
      wait();
      onProgress?.();
    }
    wait();
    const answer = fileSystem.serve(url, { ...options, onProgress: noteProgress });
    Promise.resolve(answer).then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}

export class File extends Entry {
  static async downloadFileAsync(url, target, { headers, signal, onProgress } = {}) {
    const { status, bytes, cutOff } = await answerOf(url, { headers, signal, onProgress });
    if (signal?.aborted) throw Object.assign(new Error('Aborted'), { name: 'AbortError' });
    if (status >= 300) {
      throw new Error(`response has status${Platform.OS === 'android' ? ':' : ''} ${status}`);
    }
    if (fileSystem.isFull) throw new Error('No space left on device');
    // Android streams into the target, and leaves what had arrived.
    if (!cutOff || Platform.OS === 'android')
      fileSystem.files.set(target.uri, Uint8Array.from(bytes));
    if (cutOff) throw new Error('unexpected end of stream');
    return target;
  }
  constructor(...parts) {
    super();
    this.uri = join(parts);
  }
  get exists() {
    return fileSystem.files.has(this.uri);
  }
  get size() {
    return fileSystem.files.get(this.uri)?.length ?? 0;
  }
  async bytes() {
    if (!this.exists) throw new Error('No such file');
    return fileSystem.files.get(this.uri);
  }
  write(content) {
    if (!this.parentDirectory.exists) throw new Error('No such directory');
    const bytes = Uint8Array.from(Buffer.from(content));
    // Android gives bytes to the system once, and does not look how many it took.
    const isUnchecked = Platform.OS === 'android' && typeof content !== 'string';
    if (fileSystem.isFull || (bytes.length > fileSystem.room && !isUnchecked)) {
      throw new Error('No space left on device');
    }
    fileSystem.files.set(this.uri, bytes.subarray(0, fileSystem.room));
  }
  async move(target, { overwrite } = {}) {
    if (!this.exists || !target.parentDirectory.exists) throw new Error('No such file');
    if (target.exists && !overwrite) throw new Error('The destination exists');
    if (fileSystem.isFull) throw new Error('No space left on device');
    fileSystem.files.set(target.uri, fileSystem.files.get(this.uri));
    this.delete();
    this.uri = target.uri;
  }
  delete() {
    if (!fileSystem.files.delete(this.uri)) throw new Error('No such file');
  }
}

export const Paths = {
  cache: new Directory(CACHE),
  get document() {
    return new Directory(fileSystem.documents);
  },
  get availableDiskSpace() {
    return fileSystem.isFull ? 0 : 8e9;
  },
};
