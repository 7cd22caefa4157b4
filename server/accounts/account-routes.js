import { LANGUAGES, RETENTION_CHOICES } from '../../engine/index.js';
import { notSignedIn } from '../http/refusal.js';
import { objectOf, optionalLine } from '../http/schemas.js';
import { closeSession } from './sessions.js';
import { deleteAccount, findUser, updateUser } from './users.js';

const PREFERENCES = objectOf({
  displayName: optionalLine(100),
  language: { enum: LANGUAGES },
  pushToken: optionalLine(512),
  notifySuspicious: { type: 'boolean' },
  notifyUpdates: { type: 'boolean' },
  autoOpenSafe: { type: 'boolean' },
  retentionDays: { enum: RETENTION_CHOICES },
});

export async function accountRoutes(app, { db }) {
  async function currentUser({ session }) {
    const user = await findUser(db, session.userId);
    if (!user) throw notSignedIn();
    return user;
  }

  app.get('/me', currentUser);

  app.put('/me', { schema: { body: PREFERENCES } }, async (request) => {
    await updateUser(db, request.session.userId, request.body);
    return currentUser(request);
  });

  app.delete('/auth/session', async ({ session }, reply) => {
    await closeSession(db, session);
    return reply.code(204).send();
  });

  app.delete('/account', async ({ session }, reply) => {
    await deleteAccount(db, session.userId);
    return reply.code(204).send();
  });
}
