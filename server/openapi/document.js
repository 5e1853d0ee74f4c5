import { z } from 'zod';
import { ANSWERS, SHAPES } from './shapes.js';

const BEARER = { bearer: [] };
const SECURITY = { public: [], optional: [{}, BEARER], driver: [BEARER], moderator: [BEARER] };

const uri = (id) => `#/components/schemas/${id}`;

export const callName = ({ method, path }) => `${method.toUpperCase()} ${path}`;

/** Drops what zod adds that only lengthens the document. */
function tidy({ jsonSchema }) {
  if (jsonSchema.format) delete jsonSchema.pattern;
  if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
  // Later releases may add fields to an answer.
  if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
}

const withoutHeader = ({ $schema, $id, ...schema }) => schema;
const inputSchema = (schema) =>
  withoutHeader(z.toJSONSchema(schema, { io: 'input', override: tidy }));

function parametersOf(schema, place) {
  if (!schema) return [];
  const { properties, required = [] } = inputSchema(schema);
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

function requestBodyOf({ body, upload }) {
  if (!body && !upload) return undefined;
  const schema = inputSchema(body ?? z.object({}));
  if (!upload) return { required: true, content: { 'application/json': { schema } } };
  schema.properties.file = { type: 'string', contentMediaType: 'image/jpeg' };
  schema.required = [...(schema.required ?? []), 'file'];
  return { required: true, content: { 'multipart/form-data': { schema } } };
}

/** The statuses that a call can give: its own, and those that the router and the guard add. */
export function answersOf({ method, access, params, query, body, upload, answers }) {
  const needsToken = access === 'driver' || access === 'moderator';
  return {
    ...((params || query || body || upload) && { 400: 'The input is invalid' }),
    ...(needsToken && { 401: 'The token is missing, ended or out of date' }),
    ...(access === 'moderator' && { 403: 'The caller is not a moderator' }),
    ...((body || upload) && { 413: 'The request is too large' }),
    ...(needsToken && method !== 'get' && { 429: 'The account has made too many writes' }),
    ...answers,
  };
}

/** An OpenAPI 3.1 document for these route descriptions. */
export function describeApi(routes) {
  const schemas = z.registry();
  const refer = (schema, id) => {
    if (!schemas.has(schema)) schemas.add(schema, { id });
    return { 'application/json': { schema: { $ref: uri(schemas.get(schema).id) } } };
  };
  for (const [id, schema] of Object.entries(SHAPES)) refer(schema, id);

  function contentOf(route, status, operationId) {
    if (status >= 400) return refer(SHAPES.Failure);
    if (status === 204 || status === 304) return undefined;
    const answer = ANSWERS[callName(route)];
    if (!answer) throw new Error(`ANSWERS has no entry for ${callName(route)}.`);
    return typeof answer === 'string' ? { [answer]: {} } : refer(answer, `${operationId}Answer`);
  }

  const paths = {};
  for (const route of routes) {
    const words = route.path.match(/\w+/g).map((word) => word[0].toUpperCase() + word.slice(1));
    const operationId = route.method + words.join('');
    const responses = Object.entries(answersOf(route)).map(([status, description]) => [
      status,
      { description, content: contentOf(route, Number(status), operationId) },
    ]);
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method] = {
      operationId,
      summary: route.summary,
      security: SECURITY[route.access],
      parameters: [...parametersOf(route.params, 'path'), ...parametersOf(route.query, 'query')],
      requestBody: requestBodyOf(route),
      responses: Object.fromEntries(responses),
    };
  }

  const converted = z.toJSONSchema(schemas, { uri, override: tidy }).schemas;
  return {
    openapi: '3.1.0',
    info: {
      title: 'Free Parking Map',
      version: '1',
      description: 'See api.md for the conventions.',
    },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      schemas: Object.fromEntries(
        Object.entries(converted).map(([id, schema]) => [id, withoutHeader(schema)]),
      ),
    },
  };
}
