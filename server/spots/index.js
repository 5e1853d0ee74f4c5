import { activityRoutes } from './activityRoutes.js';
import { commentRoutes } from './commentRoutes.js';
import { spotRecordRoutes } from './spotRoutes.js';

export const spotRoutes = (services) =>
  [spotRecordRoutes, activityRoutes, commentRoutes].flatMap((routesOf) => routesOf(services));
