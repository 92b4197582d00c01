import { accountRoutes } from './modules/accounts/routes.js';
import { notificationRoutes } from './modules/notifications/routes.js';
import { placeRoutes } from './modules/places/routes.js';
import { liveRoutes } from './workflows/live/routes.js';
import { statusRoutes } from './workflows/status/routes.js';
import { feedRoutes } from './workflows/feeds/routes.js';
import { cardRoutes } from './workflows/verifying/cardRoutes.js';
import { idRoutes } from './workflows/verifying/idRoutes.js';

export const ROUTES = [
  statusRoutes,
  accountRoutes,
  notificationRoutes,
  placeRoutes,
  liveRoutes,
  feedRoutes,
  idRoutes,
  cardRoutes,
];
