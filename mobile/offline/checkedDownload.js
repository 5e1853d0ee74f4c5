import { codedError } from '../device/errors';

const TIMEOUT_MS = 60 * 1000;
// A server that is busy or restarting is waited for, like one that is out of reach.
const PASSING_STATUSES = [429, 502, 503, 504];

export const hasBytesAt = (bytes, offset, expected) =>
  expected.every((byte, at) => bytes[offset + at] === byte);

function failureCode(error, wasInvalid) {
  if (error.code === 'storage_full') return error.code;
  if (PASSING_STATUSES.includes(error.status)) return 'network';
  return wasInvalid || error.status ? 'bad_answer' : 'network';
}

/**
 * `files.download` with a time limit. Its error has the `code` 'storage_full', 'network', or
 * 'bad_answer' for a lasting error status or a body that `isValid` refuses.
 */
export async function downloadChecked(files, url, path, { signal, isValid, headers }) {
  const attempt = new AbortController();
  const abort = () => attempt.abort();
  const timer = setTimeout(abort, TIMEOUT_MS);
  signal.addEventListener('abort', abort);
  let wasInvalid = false;
  try {
    if (signal.aborted) throw new Error('Stopped');
    return await files.download(url, path, {
      headers,
      signal: attempt.signal,
      isValid: (bytes) => !(wasInvalid = !isValid(bytes)),
    });
  } catch (cause) {
    const code = failureCode(cause, wasInvalid);
    throw codedError(code, `Download failed: ${code}`, { cause });
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abort);
  }
}
