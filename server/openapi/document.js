import { z } from 'zod';
import { createDocument } from 'zod-openapi';
import { ANSWERS, SHAPES } from './shapes.js';

const BEARER = { bearer: [] };
const SECURITY = { public: [], optional: [{}, BEARER], driver: [BEARER], moderator: [BEARER] };
const JPEG_FILE = z.string().meta({ contentMediaType: 'image/jpeg' });

export const callName = ({ method, path }) => `${method.toUpperCase()} ${path}`;

/** Drops what zod adds that only lengthens the document. */
function tidy({ jsonSchema }) {
  if (jsonSchema.format) delete jsonSchema.pattern;
  if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
  // Later releases may add fields to an answer.
  if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
}

const json = (schema) => ({ 'application/json': { schema } });

function requestBodyOf({ body, upload }) {
  if (!upload) return body && { required: true, content: json(body) };
  const schema = z.object({ ...body?.shape, file: JPEG_FILE });
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

/** The statuses that a call can give: its own, and those that the router and the guard add. */
export function answersOf(route) {
  const { method, access, params, query, body, upload, evenIfBanned, answers } = route;
  const needsToken = access === 'driver' || access === 'moderator';
  return {
    ...((params || query || body || upload) && { 400: 'The input is invalid' }),
    ...(needsToken && { 401: 'The token is missing, ended or out of date' }),
    ...(needsToken && method !== 'get' && !evenIfBanned && { 403: 'The driver is banned' }),
    ...(access === 'moderator' && { 403: 'The caller is not a moderator' }),
    ...((body || upload) && { 413: 'The request is too large' }),
    ...(needsToken &&
      method !== 'get' && { 429: 'Too many writes this hour, or of this kind today' }),
    ...(method !== 'get' && { 507: 'The server cannot store anything now' }),
    ...answers,
  };
}

function contentOf(route, status) {
  if (status >= 400) return json(SHAPES.Failure);
  if (status === 204 || status === 304) return undefined;
  const answer = ANSWERS[callName(route)];
  if (!answer) throw new Error(`ANSWERS has no entry for ${callName(route)}.`);
  return typeof answer === 'string' ? { [answer]: {} } : json(answer);
}

function operationOf(route) {
  const { method, path, summary, access, params, query } = route;
  const words = path.match(/\w+/g).map((word) => word[0].toUpperCase() + word.slice(1));
  const responses = Object.entries(answersOf(route)).map(([status, description]) => [
    status,
    { description, content: contentOf(route, Number(status)) },
  ]);
  return {
    operationId: method + words.join(''),
    summary,
    security: SECURITY[access],
    requestParams: { ...(params && { path: params }), ...(query && { query }) },
    requestBody: requestBodyOf(route),
    responses: Object.fromEntries(responses),
  };
}

/** An OpenAPI 3.1 document for these route descriptions. */
export function describeApi(routes) {
  const paths = {};
  for (const route of routes) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method] = operationOf(route);
  }
  const description = {
    openapi: '3.1.0',
    info: {
      title: 'Free Parking Map',
      version: '1',
      description: 'See api.md for the conventions.',
    },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      schemas: SHAPES,
    },
  };
  return createDocument(description, { override: tidy });
}
