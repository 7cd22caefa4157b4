// Jest cannot load the server's ES modules, so the server runs here and takes orders over IPC.
import { startBackend } from '../../../e2e/support/backend.js';
import { updateUser } from '../../../server/accounts/users.js';
import { publishAnnouncement } from '../../../server/announcements/announcements.js';
import { apiClient } from '../../../server/test/support/api.js';
import { visitSignIn } from '../../../server/test/support/sign-in-page.js';

// Nothing needs closing by hand: this process ends with its parent's test.
const { app, db, url, mails, scanService, signIn } = await startBackend(
  { after() {} },
  { env: JSON.parse(process.argv[2]) },
);

const [serve] = app.server.listeners('request');
const FAULTS = {
  cut: (request) => request.socket.destroy(),
  lost(request, response) {
    response.end = () => request.socket.destroy();
    serve(request, response);
  },
  broken: (request, response) => response.writeHead(502).end(),
};

let troubles = [];
app.server.off('request', serve).on('request', (request, response) => {
  const line = `${request.method} ${request.url}`;
  const trouble = troubles.find(({ on = '' }) => line.startsWith(on));
  if (!trouble || trouble.after-- > 0) return serve(request, response);
  if (trouble.thenAll) troubles = [{ fault: trouble.thenAll }];
  return FAULTS[trouble.fault](request, response);
});

const realNow = Date.now;

const ORDERS = {
  url: () => url,
  behave: (behaviour) => scanService.behave(behaviour),
  requests: () => scanService.requests,
  signIn,
  /** Fills in the sign-in page at `address`, and gives the address that it returns to. */
  async fillInSignInPage(address, email) {
    const page = visitSignIn(url, Object.fromEntries(new URL(address).searchParams));
    await page.enterEmail(email);
    return (await page.enterCode(mails.at(-1).code)).location;
  },
  announce: (update) => publishAnnouncement(db, update),
  // As a later release would, which has more languages.
  setLanguage: (id, language) => updateUser(db, id, { language }),
  disturb(...next) {
    troubles = next;
  },
  putClockAhead(ms) {
    Date.now = () => realNow() + ms;
  },
  call: (token, ...request) => apiClient(url, token).call(...request),
};

process.on('message', async ({ id, order, args }) => {
  process.send({ id, answer: await ORDERS[order](...args) });
});
process.on('disconnect', () => process.exit());
process.send({ id: 'ready' });
