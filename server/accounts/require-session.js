import { notSignedIn } from '../http/refusal.js';
import { findSession } from './sessions.js';

/** Guards every route of `scope`, and gives each `request.session.userId`. */
export function requireSession(scope, db) {
  scope.decorateRequest('session', null);
  scope.addHook('onRequest', async (request) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1];
    request.session = token && (await findSession(db, token));
    if (!request.session) throw notSignedIn();
  });
}
