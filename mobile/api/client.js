import { codedError } from '../device/errors';

const TIMEOUT_MS = 15_000;

const isObject = (value) => typeof value === 'object' && value !== null;

export const noAnswer = (fields) => codedError('network', 'The server did not answer.', fields);

/** Whatever is not in our server's shape came from something in between, like a captive portal. */
function readAnswer({ status, data }) {
  if (status === 204) return null;
  if (status < 300 && isObject(data)) return data;
  if (status < 400 || typeof data?.error?.code !== 'string') throw noAnswer();
  const { code, message, ...details } = data.error;
  throw codedError(code, message, { status, details });
}

/**
 * Gives `request(call)`, which resolves with the answer's JSON (null for 204) or rejects with an
 * error that has a `code`. `onAnswer` hears of each sign that our own server is working.
 */
export function createClient({ http, timers, signal: lifetime, onAnswer }) {
  const open = new Set();
  lifetime.addEventListener('abort', () => open.forEach((abort) => abort()));

  return async function request({
    method,
    path,
    params,
    body,
    token,
    headers,
    signal,
    onProgress,
  }) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    // The timeout of axios would cover a whole photo or page, however well it was going.
    let timer = timers.setTimeout(abort, TIMEOUT_MS);
    function restartTimer() {
      timers.clearTimeout(timer);
      timer = timers.setTimeout(abort, TIMEOUT_MS);
    }
    function onUploadProgress({ progress }) {
      restartTimer();
      onProgress?.(progress ?? 0);
    }
    if (lifetime.aborted || signal?.aborted) abort();
    open.add(abort);
    signal?.addEventListener('abort', abort);

    try {
      const response = await http
        .request({
          method,
          url: path,
          params,
          data: body,
          headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
          signal: controller.signal,
          validateStatus: null,
          onDownloadProgress: restartTimer,
          ...(body instanceof FormData && { onUploadProgress }),
        })
        .catch((cause) => Promise.reject(noAnswer({ cause })));
      const answer = readAnswer(response);
      onAnswer();
      return answer;
    } finally {
      timers.clearTimeout(timer);
      open.delete(abort);
      signal?.removeEventListener('abort', abort);
    }
  };
}
