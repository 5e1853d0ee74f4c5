import { accountChangesRoute } from './accounts/accountChanges.js';
import { accountRoutes } from './accounts/index.js';
import { geoRoutes } from './geo/index.js';
import { healthRoutes } from './http/health.js';
import { mediaRoutes } from './media/index.js';
import { uploadRoutes } from './media/uploadRoutes.js';
import { moderationRoutes } from './moderation/index.js';
import { searchRoutes } from './search/index.js';
import { spotRoutes } from './spots/index.js';
import { tileRoutes } from './tiles/index.js';

const AREAS = [
  spotRoutes,
  healthRoutes,
  tileRoutes,
  mediaRoutes,
  uploadRoutes,
  accountRoutes,
  moderationRoutes,
  geoRoutes,
  searchRoutes,
];

export function listRoutes(services) {
  const routes = AREAS.flatMap((routesOf) => routesOf(services));
  return [...routes, accountChangesRoute(routes)];
}
