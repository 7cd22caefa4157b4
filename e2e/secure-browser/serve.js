// Serves the test pages to a real phone, for the checklist in docs/secure-browser.md.
import { createServer } from 'node:http';

import { servePages } from './fixtures/pages.js';

const HOST = process.env.HOST ?? '127.0.0.1';
const PORT = process.env.PORT ?? '8099';

const printRequest = ({ method, host, path }) => console.log(`${method} ${host}${path}`);

createServer(servePages(printRequest)).listen(Number(PORT), HOST, () => {
  console.log(`The test pages are at http://${HOST}:${PORT}/
  Android:  adb reverse tcp:${PORT} tcp:${PORT}, then check and open http://127.0.0.1:${PORT}/
  iPhone:   run with HOST=0.0.0.0, then check and open this computer's address
  Pages that lead to another site need this port as the phone's Wi-Fi proxy. It answers every
  http:// name with these pages and forwards nothing.
Each request that gets through is printed below.`);
});
