// What a server, or something before it, may answer in place of doing a write.
const refusal = (status, code, details) => async () => ({
  status,
  data: { error: { code, message: 'Refused', ...details } },
});

export const rateLimited = (retryAfterSeconds) =>
  refusal(429, 'rate_limited', { retryAfterSeconds });
export const serverFull = refusal(507, 'storage_full');
export const proxyPage = (status) => async () => ({ status, data: '<html>Blocked</html>' });

export const WRITE_CALLS = /^(POST|PUT|PATCH|DELETE) /;
export const SYNC_CALLS = /^GET \/(?!health)/;
