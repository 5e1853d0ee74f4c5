import { createHash } from 'node:crypto';

// Some networks pass the first 16 kB of a connection and then nothing. This leaves room for TLS.
export const PART_BYTES = 10_000;
// The only thing that differs between two makings of one answer. Its length is fixed.
const SERVER_TIME = /"(serverTime|exportedAt)":"[^"]*"/;

const continuesCharacter = (byte) => (byte & 0xc0) === 0x80;

function partOf(body, from) {
  const bytes = Buffer.from(body);
  let end = from + PART_BYTES;
  while (continuesCharacter(bytes[end])) end -= 1;
  return {
    part: bytes.toString('utf8', from, end),
    next: end < bytes.length ? end : null,
    digest: createHash('sha1').update(String(body).replace(SERVER_TIME, '')).digest('base64url'),
  };
}

/** A route that streams its answer must give it to `res.send` instead. */
export const wantsPart = (req) => req.method === 'GET' && /^\d{1,9}$/.test(req.get('X-Part-From'));

function answerInPart(req, res, from) {
  // The route must give plain text, and only the part is compressed.
  const encodings = req.headers['accept-encoding'] ?? 'identity';
  req.headers['accept-encoding'] = 'identity';
  res.send = (body) => {
    delete res.send;
    req.headers['accept-encoding'] = encodings;
    const isJson = res.statusCode === 200 && res.get('Content-Type')?.includes('json');
    return isJson ? res.json(partOf(body, from)) : res.send(body);
  };
}

/**
 * Two headers for a client on a link that freezes. `X-Close-Connection` stands for the
 * `Connection: close` that a browser may not send. `X-Part-From` asks for a JSON answer's text
 * from that byte on, as `{ part, next, digest }`.
 */
export function serveFrozenLinks(req, res, next) {
  if (req.get('X-Close-Connection')) res.set('Connection', 'close');
  if (wantsPart(req)) answerInPart(req, res, Number(req.get('X-Part-From')));
  next();
}
