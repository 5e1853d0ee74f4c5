// Writes docs/openapi.json from the route descriptions.
import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { describeApi } from '../server/openapi/document.js';
import { listRoutes } from '../server/routes.js';
import { startTestServer } from '../server/testing/testServer.js';

const filepath = 'docs/openapi.json';

const server = await startTestServer();
const routes = listRoutes(server.services);
await server.close();
const style = { ...(await resolveConfig(filepath)), filepath };
await writeFile(filepath, await format(JSON.stringify(describeApi(routes)), style));
