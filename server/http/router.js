import express from 'express';
import { parseInput } from '../../rules/index.js';
import { answerInParts } from './frozenLinks.js';

const readJson = express.json({ limit: '32kb' });

function parseInputs(route) {
  return (req, res, next) => {
    req.input = {};
    for (const part of ['params', 'query', 'body']) {
      if (route[part]) req.input[part] = parseInput(route[part], req[part] ?? {});
    }
    next();
  };
}

/**
 * Mounts route descriptions, which also feed the OpenAPI document and the access tests:
 *
 *   method, path, summary
 *   access               'public' (ignores the token), 'optional', 'driver' or 'moderator'
 *   evenIfBanned         a write that a banned driver may still make
 *   takesLastToken       see accounts/guard.js
 *   params, query, body  zod schemas; the clean values are in `req.input`
 *   upload               middleware that reads a multipart body with a `file`, in place of JSON
 *   answers              { [status]: what it means }
 *   handle(req, res)     `req.account` is the caller, if signed in; throw a Refusal to refuse
 */
export function createRouter(routes, accounts) {
  const router = express.Router();
  const inParts = answerInParts();
  for (const route of routes) {
    const readBody = route.upload ?? (route.body ? readJson : []);
    router[route.method](
      route.path,
      accounts.guard(route),
      inParts,
      readBody,
      parseInputs(route),
      route.handle,
    );
  }
  return router;
}
