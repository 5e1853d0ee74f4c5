import { Refusal } from '../../rules/index.js';
import { storageCause } from '../disk.js';

export const noSuch = (noun) => new Refusal('not_found', `There is no such ${noun}.`);

export function answerNotFound() {
  throw noSuch('call');
}

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.status === 413) return new Refusal('too_large', 'The request is too large.');
  if (error.status === 404) return noSuch('file');
  if (error.status >= 400 && error.status < 500) {
    return new Refusal('invalid', 'The request cannot be read.');
  }
  return undefined;
}

const failure = (isOfStorage) =>
  isOfStorage
    ? new Refusal('storage_full', 'The server cannot store anything now. Try again later.')
    : new Refusal('internal', 'The server failed. Try again later.');

export function answerErrors(log) {
  return (error, req, res, next) => {
    const refusal = asRefusal(error);
    const cause = storageCause(error);
    if (!refusal) log.error({ err: error }, cause ? `cannot store: ${cause}` : 'request failed');
    if (res.headersSent) return next(error);
    const answer = refusal ?? failure(cause);
    const { retryAfterSeconds } = answer.details;
    if (retryAfterSeconds) res.set('Retry-After', String(retryAfterSeconds));
    res.status(answer.status).set('Cache-Control', 'no-store').type('json').json(answer.toBody());
  };
}
