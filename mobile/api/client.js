import { MINUTE_MS } from '@free-parking-map/rules';
import { codedError } from '../device/errors';

const TIMEOUT_MS = 15_000;
// A timer that comes this late shows that the system had suspended the app.
const SUSPENDED_MS = 3000;
// How long after a stall the link is taken for one that freezes each connection after a few kB.
const WARY_MS = 30 * MINUTE_MS;

const isObject = (value) => typeof value === 'object' && value !== null;

export const noAnswer = (fields) => codedError('network', 'The server did not answer.', fields);

/** Whatever is not in our server's shape came from something in between, like a proxy. */
function readAnswer({ status, data }) {
  if (status === 204) return null;
  if (status < 300 && isObject(data)) return data;
  const { code, message, ...details } = data?.error ?? {};
  if (status < 400 || !/^[a-z_]+$/.test(code ?? '')) throw noAnswer({ foreignStatus: status });
  throw codedError(code, message, { status, details });
}

/** Joins an answer that the server gives in parts small enough for one connection each. */
async function readInParts(send, call) {
  let text = '';
  let digest;
  for (let from = 0; from !== null;) {
    const answer = await send({ ...call, headers: { ...call.headers, 'X-Part-From': from } });
    if (typeof answer?.part !== 'string') return answer;
    // The answer has changed since its first part.
    if (answer.digest !== (digest ??= answer.digest)) throw noAnswer();
    text += answer.part;
    from = answer.next;
  }
  return JSON.parse(text);
}

/**
 * Gives `request(call)`, which resolves with the answer's JSON (null for 204) or rejects with an
 * error that has a `code`, and `isStall` if the call timed out. An answer that `mayBeLarge` comes
 * in parts on a link that freezes. `onAnswer` hears of each sign that our own server is working.
 */
export function createClient({ http, timers, signal: lifetime, onAnswer, onStall }) {
  const open = new Set();
  lifetime.addEventListener('abort', () => open.forEach((abort) => abort()));
  let stalledAt = -Infinity;
  const isWary = () => Math.abs(timers.now() - stalledAt) < WARY_MS;

  /** An upload looks finished or stuck to us while a slow link drains the system's buffers. */
  async function uploadPatience({ headers, token }) {
    const path = `/uploads/${headers['Idempotency-Key']}`;
    const answer = await send({ method: 'GET', path, token }).catch(() => null);
    return TIMEOUT_MS - (answer?.idleMs ?? TIMEOUT_MS);
  }

  async function send(call) {
    const { method, path, params, body, token, headers, signal, keepalive, onProgress } = call;
    const isUpload = body instanceof FormData;
    const controller = new AbortController();
    const abort = () => controller.abort();
    let isStall = false;
    let timer;
    let dueAt;

    // The timeout of axios would cover a whole photo or page, however well it was going.
    function allow(ms) {
      timers.clearTimeout(timer);
      dueAt = timers.now() + ms;
      if (open.has(abort)) timer = timers.setTimeout(onSilence, ms);
    }
    async function onSilence() {
      const expired = timer;
      const wasAwake = timers.now() - dueAt < SUSPENDED_MS;
      const patience = isUpload ? await uploadPatience(call) : 0;
      if (timer !== expired || !open.has(abort)) return;
      if (patience > 0) return allow(patience);
      if (wasAwake) [isStall, stalledAt] = [true, timers.now()];
      abort();
      onStall();
    }
    function onUploadProgress({ progress }) {
      allow(TIMEOUT_MS);
      onProgress?.(progress ?? 0);
    }
    if (lifetime.aborted || signal?.aborted) abort();
    open.add(abort);
    signal?.addEventListener('abort', abort);
    allow(TIMEOUT_MS);

    try {
      const response = await http
        .request({
          method,
          url: path,
          params,
          data: body,
          headers: {
            ...headers,
            ...(token && { Authorization: `Bearer ${token}` }),
            ...(isWary() && { 'X-Close-Connection': '1' }),
          },
          signal: controller.signal,
          validateStatus: null,
          onDownloadProgress: () => allow(TIMEOUT_MS),
          ...(isUpload && { onUploadProgress }),
          ...(keepalive && { adapter: 'fetch', fetchOptions: { keepalive } }),
        })
        .catch((cause) => Promise.reject(noAnswer({ cause, isStall })));
      const answer = readAnswer(response);
      onAnswer();
      return answer;
    } finally {
      timers.clearTimeout(timer);
      open.delete(abort);
      signal?.removeEventListener('abort', abort);
    }
  }

  return (call) => (call.mayBeLarge && isWary() ? readInParts(send, call) : send(call));
}
