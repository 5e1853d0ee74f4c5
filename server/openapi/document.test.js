import { readFile } from 'node:fs/promises';
import { listRoutes } from '../routes.js';
import { startTestServer } from '../testing/testServer.js';
import { callName, describeApi } from './document.js';
import { ANSWERS } from './shapes.js';

let server, routes, text;
beforeAll(async () => {
  server = await startTestServer();
  routes = listRoutes(server.services);
  text = await readFile(new URL('../../docs/openapi.json', import.meta.url), 'utf8');
});
afterAll(() => server.close());

test('docs/openapi.json is current; `npm run openapi` renews it', () => {
  expect(JSON.parse(text)).toEqual(describeApi(routes));
});

test('every reference and path parameter in it is defined', () => {
  const { paths, components } = JSON.parse(text);
  const referred = [...text.matchAll(/"\$ref": "(.+?)"/g)].map(([, to]) => to.split('/').at(-1));
  expect(new Set(referred)).toEqual(new Set(Object.keys(components.schemas)));
  for (const [path, operations] of Object.entries(paths)) {
    for (const { parameters } of Object.values(operations)) {
      const defined = parameters.filter((one) => one.in === 'path').map(({ name }) => `{${name}}`);
      expect(defined).toEqual([...(path.match(/{\w+}/g) ?? [])]);
    }
  }
});

test('no answer is described for a call that does not exist', () => {
  expect(routes.map(callName)).toEqual(expect.arrayContaining(Object.keys(ANSWERS)));
});
