const ANDROID_VALUE_BYTES = 2 * 1024 * 1024;
const IOS_INLINE_CHARACTERS = 1024;

/**
 * AsyncStorage with each platform's weak points: Android cannot read a value of over 2 MB, and
 * iOS writes the pairs of a multiSet one by one, and removes a long value before it writes a short
 * one in its place. Even to remove a key it writes its manifest anew. `disk` is the test's handle:
 * `writesLeft` counts down to a full disk, `fitsManifest()` may deny the last bit of room, and
 * `beforeWrite(key)` may throw or wait.
 */
export function createAsyncStorage(platform) {
  const disk = {
    values: new Map(),
    writesLeft: Infinity,
    bytesWritten: 0,
    fitsManifest: () => true,
    beforeWrite: null,
  };

  const isLong = (value) => value?.length > IOS_INLINE_CHARACTERS;

  async function write(pairs) {
    for (const [key, value] of platform === 'ios' ? pairs : []) {
      if (isLong(disk.values.get(key)) && !isLong(value)) disk.values.delete(key);
    }
    await disk.beforeWrite?.(pairs[0][0]);
    if (pairs.some(([, value]) => typeof value !== 'string')) throw new Error('Not a string');
    if (disk.writesLeft < pairs.length) {
      // iOS goes on giving a refused value, and saves it with the next write that fits.
      if (platform === 'ios') pairs.forEach(([key, value]) => disk.values.set(key, value));
      throw new Error('database or disk is full (code 13)');
    }
    disk.writesLeft -= pairs.length;
    for (const [key, value] of pairs) {
      disk.bytesWritten += Buffer.byteLength(value);
      // Through UTF-8, as on a phone, where half of a surrogate pair does not survive.
      disk.values.set(key, Buffer.from(value).toString());
    }
  }

  async function erase(keys) {
    await disk.beforeWrite?.(keys[0]);
    keys.forEach((key) => disk.values.delete(key));
  }

  function read(key) {
    const value = disk.values.get(key) ?? null;
    if (platform === 'android' && value && Buffer.byteLength(value) > ANDROID_VALUE_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  const inBatches = (apply) => async (items) => {
    if (items.length === 0) throw new Error('The array must not be empty');
    for (const batch of platform === 'ios' ? items.map((item) => [item]) : [items])
      await apply(batch);
  };

  return {
    disk,
    getItem: async (key) => read(key),
    multiGet: async (keys) => keys.map((key) => [key, read(key)]),
    setItem: (key, value) => write([[key, value]]),
    multiSet: inBatches(write),
    async multiRemove(keys) {
      const needsRoom = platform === 'ios' && keys.some((key) => disk.values.has(key));
      await inBatches(erase)(keys);
      if (needsRoom && !disk.fitsManifest()) throw new Error('Failed to write manifest.');
    },
    getAllKeys: async () => [...disk.values.keys()],
  };
}
