/** Gives a function whose answer is made once for each `readVersion()`, and anew after a failure. */
export function keptByVersion(readVersion, make) {
  let kept;
  return async () => {
    const version = await readVersion();
    if (kept?.version !== version) {
      kept = { version, value: make() };
      kept.value.catch(() => (kept = undefined));
    }
    return kept.value;
  };
}
