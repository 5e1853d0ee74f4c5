// Two headers for a client on a link that passes the first 16 kB of a connection and then nothing.
import { createHash } from 'node:crypto';
import { createKeptAnswers } from './keptAnswers.js';

// This leaves room for TLS.
export const PART_BYTES = 10_000;
// A byte, and after the first part the digest of the answer that it is in.
const PART_FROM = /^(\d{1,9})(?:\.([\w-]+))?$/;
// The only thing that differs between two makings of one answer. Its length is fixed.
const SERVER_TIME = /"(serverTime|exportedAt)":"[^"]*"/;

const digestOf = (body) =>
  createHash('sha1').update(String(body).replace(SERVER_TIME, '')).digest('base64url');

const continuesCharacter = (byte) => (byte & 0xc0) === 0x80;

function partOf(bytes, digest, from) {
  let end = from + PART_BYTES;
  while (continuesCharacter(bytes[end])) end -= 1;
  const next = end < bytes.length ? `${end}.${digest}` : null;
  return { part: bytes.toString('utf8', from, end), next, digest };
}

/** Has the route's JSON answer go to `take` in place of the client. */
function divertAnswer(req, res, take) {
  // The route must give plain text, and only the part is compressed.
  const encodings = req.headers['accept-encoding'] ?? 'identity';
  req.headers['accept-encoding'] = 'identity';
  res.send = (body) => {
    delete res.send;
    req.headers['accept-encoding'] = encodings;
    const isJson = res.statusCode === 200 && res.get('Content-Type')?.includes('json');
    return isJson ? take(body) : res.send(body);
  };
}

/** A route that streams its answer must give it to `res.send` instead. */
export const wantsPart = (req) => req.method === 'GET' && PART_FROM.test(req.get('X-Part-From'));

/**
 * Middleware, for after the guard, that answers `X-Part-From` with `{ part, next, digest }`. Later
 * parts come from the answer made for the first, or else from a new one, as on another process.
 */
export function answerInParts() {
  const answers = createKeptAnswers();
  return (req, res, next) => {
    if (!wantsPart(req)) return next();
    const [, from, begun] = req.get('X-Part-From').match(PART_FROM);
    const keyOf = (digest) => `${req.account?.id} ${req.originalUrl} ${digest}`;
    const kept = answers.find(keyOf(begun));
    if (kept) return res.json(partOf(kept, begun, Number(from)));
    divertAnswer(req, res, (body) => {
      const [bytes, digest] = [Buffer.from(body), digestOf(body)];
      const answer = partOf(bytes, digest, Number(from));
      if (answer.next) answers.keep(keyOf(digest), bytes);
      return res.json(answer);
    });
    next();
  };
}

/** `X-Close-Connection` stands for the `Connection: close` that a browser may not send. */
export function closeIfAsked(req, res, next) {
  if (req.get('X-Close-Connection')) res.set('Connection', 'close');
  next();
}
