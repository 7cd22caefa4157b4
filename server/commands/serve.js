import { createAnalyser } from '../analysis/analyser.js';
import { buildApp } from '../app.js';
import { startHousekeeping } from '../housekeeping.js';
import { readPort } from '../settings.js';
import { createCodeSender } from '../sign-in/send-code.js';
import { UsageError } from './exit-codes.js';
import { withDatabase } from './with-database.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

// The listeners stay: under npm, one Ctrl-C arrives twice, and must not cut the shutdown short.
const stopSignal = () =>
  new Promise((resolve) => STOP_SIGNALS.forEach((signal) => process.on(signal, resolve)));

async function listen(app, { host, port }) {
  try {
    await app.listen({ host, port });
    return app.listeningOrigin;
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use. Choose another with --port.`, { cause: error });
  }
}

export default async function serve({ options, settings }) {
  const port =
    options.port === undefined ? settings.port : readPort('--port', options.port, UsageError);
  const offline = options.offline ?? settings.offline;
  const sendCode = await createCodeSender(settings);

  await withDatabase(settings, async (db) => {
    const analyser = createAnalyser({ db, offline, domainAge: settings.domainAge });
    const app = await buildApp({ db, analyser, sendCode, settings });
    const stopHousekeeping = startHousekeeping(db);
    try {
      const stopped = stopSignal();
      console.log(`Listening on ${await listen(app, { host: settings.host, port })}`);
      if (offline) console.log('Offline: only addresses are judged, and no link is followed.');
      if (!settings.smtpUrl) console.log('SMTP_URL is not set, so sign-in codes appear here.');
      await stopped;
    } finally {
      await Promise.all([app.close(), stopHousekeeping()]);
      await analyser.close();
    }
  });
}
