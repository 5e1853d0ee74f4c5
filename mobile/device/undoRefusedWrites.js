/**
 * AsyncStorage for iOS, which goes on giving a value that it had no room for, and may save it
 * later. So after a refused write the old values are put back, which it takes in the same way.
 */
export function undoRefusedWrites(AsyncStorage) {
  const lastChanges = new Map();

  function putBack(key, value) {
    const putting =
      value === null ? AsyncStorage.multiRemove([key]) : AsyncStorage.setItem(key, value);
    return putting.catch(() => {});
  }

  async function multiSet(pairs) {
    const keys = pairs.map(([key]) => key);
    const isLast = (key) => lastChanges.get(key) === pairs;
    keys.forEach((key) => lastChanges.set(key, pairs));
    // Calls are served in order, and unlike `multiGet` this one is made at once.
    const reading = Promise.allSettled(keys.map((key) => AsyncStorage.getItem(key)));
    try {
      await AsyncStorage.multiSet(pairs);
    } catch (error) {
      const before = await reading;
      const isKnown = (at) => before[at].status === 'fulfilled';
      await Promise.all(
        keys.map((key, at) => isLast(key) && isKnown(at) && putBack(key, before[at].value)),
      );
      throw error;
    } finally {
      keys.filter(isLast).forEach((key) => lastChanges.delete(key));
    }
  }

  return Object.assign(Object.create(AsyncStorage), {
    setItem: (key, value) => multiSet([[key, value]]),
    multiSet,
    multiRemove(keys) {
      keys.forEach((key) => lastChanges.delete(key));
      return AsyncStorage.multiRemove(keys);
    },
  });
}
