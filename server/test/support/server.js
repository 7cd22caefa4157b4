import { openSession } from '../../accounts/sessions.js';
import { createAnalyser } from '../../analysis/analyser.js';
import { buildApp } from '../../app.js';
import { withDatabase } from '../../commands/with-database.js';
import { openDatabase } from '../../database/database.js';
import { readSettings } from '../../settings.js';
import { apiClient } from './api.js';
import { scratchFolder } from './databases.js';

/** A token for a server that is yet to start, or that runs in another process. */
export const newToken = (location) =>
  withDatabase(
    location,
    async (db) => (await openSession(db, { email: 'asha@example.com' })).token,
  );

/**
 * The real server in this process, on loopback, until the test `t` ends. Unless told otherwise it
 * has a new SQLite database, judges offline, and keeps the codes that it would mail in `mails`.
 */
export async function startServer(t, { location, waits, env = {}, analyser, sendCode } = {}) {
  const db = await openDatabase(location ?? { dataDir: scratchFolder() }, waits);
  const offlineAnalyser = createAnalyser({ db, offline: true });
  const mails = [];
  const app = await buildApp({
    db,
    analyser: analyser ?? offlineAnalyser,
    sendCode: sendCode ?? (async (mail) => mails.push(mail)),
    settings: readSettings(env),
  });
  t.after(async () => {
    await app.close();
    await offlineAnalyser.close();
    await db.destroy();
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  async function signIn(email = 'asha@example.com') {
    const { token, user } = await openSession(db, { email });
    return { ...apiClient(url, token), user };
  }

  return { app, db, url, mails, signIn, guest: apiClient(url) };
}
