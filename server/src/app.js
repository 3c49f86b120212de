import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { createAccountRouter } from './account/routes.js';
import { createAppLinkRouter } from './auth/appLinkRoutes.js';
import { createAuthentication } from './auth/authenticate.js';
import { createAuthRouter } from './auth/routes.js';
import { requirePermission } from './contracts/permissions.js';
import { createCredentialRouter } from './credentials/routes.js';
import { createGeocodeRouter } from './geocode/routes.js';
import { createErrorHandler } from './http/errorHandler.js';
import { HttpError } from './http/HttpError.js';
import { createRateLimits, limitPerUser } from './http/rateLimits.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createValidation } from './http/validation.js';
import { createLogger } from './logger.js';
import { createInviteRouter } from './members/inviteRoutes.js';
import { createMemberRouter } from './members/routes.js';
import { createSettingsRouter } from './settings/routes.js';
import { createSyncRouter } from './sync/routes.js';
import { createTripRouter } from './trips/routes.js';
import { createVehicleRouter } from './vehicles/routes.js';
import { createAlertReadRouter, createWatchedZoneRouter } from './watchlist/routes.js';

const ROUTER_FACTORIES = [
  createSyncRouter,
  createVehicleRouter,
  createCredentialRouter,
  createTripRouter,
  createWatchedZoneRouter,
  createAlertReadRouter,
  createSettingsRouter,
  createAccountRouter,
  createAuthRouter,
  createAppLinkRouter,
  createInviteRouter,
  createMemberRouter,
  createGeocodeRouter,
];

function preventCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

/** Creates the Express app. It keeps no state outside PostgreSQL, so several instances can run. */
export function createApp({ pool, mailer, config, logger = createLogger(config.logLevel) }) {
  const rateLimits = createRateLimits(pool);
  const context = { pool, mailer, config, logger, rateLimits };
  const app = express().disable('x-powered-by').disable('etag').set('trust proxy', config.trustProxyHops);

  app.use(createRequestLogger(logger));
  // helmet's other headers concern documents, and would double the size of a sync with no changes.
  app.use(helmet.strictTransportSecurity(), helmet.xContentTypeOptions(), preventCaching);
  app.use(compression());
  app.use(createAuthentication(pool), createValidation());

  app.get('/health', async (request, response) => {
    await pool.query('SELECT FROM sync_clock');
    response.json({ ok: true });
  });
  app.use('/geocode', requirePermission('readZones'), limitPerUser(rateLimits.geocodesPerUser));
  app.use(ROUTER_FACTORIES.map((createRouter) => createRouter(context)));

  app.use(() => {
    throw new HttpError('not_found');
  });
  app.use(createErrorHandler(logger));
  return app;
}
