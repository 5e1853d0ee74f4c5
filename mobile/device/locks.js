import { Mutex } from 'async-mutex';

/** Gives `lock(name, task)`, which runs the tasks of one name in turn. It is not re-entrant. */
export function createLocks() {
  const mutexes = new Map();
  return (name, task) => {
    if (!mutexes.has(name)) mutexes.set(name, new Mutex());
    // Each spot has names of its own, so idle ones are not kept.
    const forgetIfIdle = () => mutexes.get(name)?.isLocked() || mutexes.delete(name);
    return mutexes
      .get(name)
      .runExclusive(() => task())
      .finally(forgetIfIdle);
  };
}
