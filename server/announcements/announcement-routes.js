import { objectOf, textMatching } from '../http/schemas.js';
import { readAnnouncements } from './announcements.js';

const QUERY = objectOf({
  after: textMatching(/^\d{0,9}$/, 'a nextCursor that GET /announcements gave'),
});

export async function announcementRoutes(app, { db }) {
  app.get('/announcements', { schema: { querystring: QUERY } }, ({ session, query }) =>
    readAnnouncements(db, session.userId, query.after),
  );
}
