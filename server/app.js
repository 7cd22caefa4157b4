import cors from '@fastify/cors';
import Fastify from 'fastify';
import { accountRoutes } from './accounts/account-routes.js';
import { requireSession } from './accounts/require-session.js';
import { announcementRoutes } from './announcements/announcement-routes.js';
import { healthRoute } from './health.js';
import { drainOnClose } from './http/drain.js';
import { answerError, BODY_LIMIT_BYTES } from './http/errors.js';
import { Refusal } from './http/refusal.js';
import { scanRoutes } from './scans/scan-routes.js';
import { pageRoutes } from './sign-in/page-routes.js';
import { sessionRoute } from './sign-in/session-route.js';

const PRIVATE_ANSWER = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

/** The HTTP server. The caller owns `db` and `analyser`, and closes them after the app. */
export async function buildApp({ db, analyser, sendCode, settings }) {
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 30_000,
    trustProxy: settings.trustProxy,
    // drainOnClose does both more gently, and runs first.
    return503OnClosing: false,
    forceCloseConnections: true,
    // Fastify's close hooks share this timeout, and draining may take longer than its default.
    pluginTimeout: 0,
    frameworkErrors: answerError,
    ajv: { customOptions: { coerceTypes: false, removeAdditional: false, verbose: true } },
  });
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'not-found', 'No route has this method and path.');
  });

  // Any origin may call: no cookie is involved, so a page can use only a token that it holds.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['Retry-After'],
    maxAge: 7200,
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(PRIVATE_ANSWER);
    done();
  });
  drainOnClose(app);

  await healthRoute(app, db);
  app.register(pageRoutes, { db, sendCode, settings });
  app.register(sessionRoute, { db });
  app.register(async (signedIn) => {
    requireSession(signedIn, db);
    signedIn.register(accountRoutes, { db });
    signedIn.register(scanRoutes, { db, analyser, settings });
    signedIn.register(announcementRoutes, { db });
  });
  return app;
}
