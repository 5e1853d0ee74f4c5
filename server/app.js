import { constants } from 'node:zlib';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { guardEmbeddedDatabase } from './disk.js';
import { answerErrors, answerNotFound } from './http/errors.js';
import { closeIfAsked } from './http/frozenLinks.js';
import { createRouter } from './http/router.js';
import { serveWebBuild } from './http/webBuild.js';
import { logRequests } from './log.js';
import { listRoutes } from './routes.js';

const MAPBOX = 'https://api.mapbox.com';

// A whole page of the feed, since each chunk is a trip to a background thread and back.
const chunkSize = 256 * 1024;
// At 3, Brotli makes such a page as small as gzip does, in half the time of the default 4.
const COMPRESSION = {
  chunkSize,
  brotli: { chunkSize, params: { [constants.BROTLI_PARAM_QUALITY]: 3 } },
};

function securityHeaders({ isProduction }) {
  return helmet({
    strictTransportSecurity: isProduction,
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:', MAPBOX],
        connectSrc: ["'self'", 'data:', 'blob:', MAPBOX],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Caddy redirects to HTTPS in production, and a local network has none.
        upgradeInsecureRequests: null,
      },
    },
    crossOriginResourcePolicy: { policy: 'same-site' },
  });
}

function forbidCaching(req, res, next) {
  res.set('Cache-Control', 'no-store');
  next();
}

export function createApp(services) {
  const { config, log } = services;
  const app = express();
  app.set('trust proxy', config.trustedProxies);
  app.set('etag', false);
  app.use(logRequests(log), securityHeaders(config));
  if (config.corsOrigins.length > 0) app.use(cors({ origin: config.corsOrigins }));
  app.use(compression(COMPRESSION), forbidCaching, closeIfAsked, guardEmbeddedDatabase(config));
  app.use(createRouter(listRoutes(services), services.accounts));
  app.use(serveWebBuild(config.webDir), answerNotFound, answerErrors(log));
  return app;
}
