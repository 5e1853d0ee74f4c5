import { codedError } from '../device/errors';

/** With no new byte for this long, a download has stalled. One that moves is never cut. */
export const STALL_MS = 12_000;
// A silence that outlasts the timer was the app's own: the system had suspended it.
const SUSPENDED_MS = STALL_MS + 3000;
const BUSY_STATUSES = [429, 502, 503, 504];
// Our files need no sign-in, so these come from something on the way.
const GATEKEEPER_STATUSES = [401, 403, 407, 511];

export const hasBytesAt = (bytes, offset, expected) =>
  expected.every((byte, at) => bytes[offset + at] === byte);

export const badAnswer = () => codedError('bad_answer', 'What arrived is not what was asked for.');

/** The cause of a failed call, as far as a driver can act on it. */
export function causeOf({ code, isStall, foreignStatus, status = foreignStatus }) {
  if (isStall) return 'stalled';
  if (!status) return code ?? 'unknown';
  if (BUSY_STATUSES.includes(status)) return 'server_busy';
  return status < 400 || GATEKEEPER_STATUSES.includes(status) ? 'bad_answer' : 'server_failed';
}

/**
 * The bytes at `url`. Its error has the `code` 'storage_full', 'network', 'stalled', 'server_busy',
 * 'server_failed' or 'bad_answer'.
 */
export async function fetchWhileMoving(files, url, { signal, headers }) {
  const attempt = new AbortController();
  const abort = () => attempt.abort();
  let timer = setTimeout(abort, STALL_MS);
  let movedAt = Date.now();
  function onProgress() {
    movedAt = Date.now();
    clearTimeout(timer);
    timer = setTimeout(abort, STALL_MS);
  }
  signal.addEventListener('abort', abort);
  try {
    if (signal.aborted) throw codedError('network', 'Stopped');
    return await files.fetch(url, { headers, signal: attempt.signal, onProgress });
  } catch (cause) {
    const seen = attempt.signal.aborted ? 'stalled' : causeOf(cause);
    const isOurSilence = seen === 'stalled' && Date.now() - movedAt > SUSPENDED_MS;
    const code = signal.aborted || isOurSilence ? 'network' : seen;
    throw codedError(code, `Download failed: ${code}`, { cause });
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abort);
  }
}

/** Saves what is at `url` if `isValid` takes it, and gives its size. */
export async function downloadChecked(files, url, path, { isValid, ...options }) {
  const bytes = await fetchWhileMoving(files, url, options);
  if (!isValid(bytes)) throw badAnswer();
  await files.write(path, bytes);
  return bytes.length;
}
