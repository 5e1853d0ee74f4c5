/** Gives `lock(name, task)`, which runs the tasks of one name in turn. It is not re-entrant. */
export function createLocks() {
  const tails = new Map();
  return (name, task) => {
    const result = (tails.get(name) ?? Promise.resolve()).then(() => task());
    const release = () => tails.get(name) === tail && tails.delete(name);
    const tail = result.then(release, release);
    tails.set(name, tail);
    return result;
  };
}
