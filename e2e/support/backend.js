import { startServer } from '../../server/test/support/server.js';
import { createStandInScanService } from './stand-in-scan-service.js';

/** The real server on SQLite, with the stand-in scan service, until the test `t` ends. */
export async function startBackend(t, { env } = {}) {
  const scanService = createStandInScanService();
  t.after(() => scanService.close());
  return { ...(await startServer(t, { analyser: scanService, env })), scanService };
}
