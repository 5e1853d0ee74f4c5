import { accountRoutes } from './accounts/index.js';
import { geoRoutes } from './geo/index.js';
import { healthRoutes } from './http/health.js';
import { mediaRoutes } from './media/index.js';
import { moderationRoutes } from './moderation/index.js';
import { searchRoutes } from './search/index.js';
import { spotRoutes } from './spots/index.js';
import { tileRoutes } from './tiles/index.js';

// Express tries them in this order, so the commonest calls come first.
const AREAS = [
  spotRoutes,
  healthRoutes,
  tileRoutes,
  mediaRoutes,
  accountRoutes,
  moderationRoutes,
  geoRoutes,
  searchRoutes,
];

export const listRoutes = (services) => AREAS.flatMap((routesOf) => routesOf(services));
