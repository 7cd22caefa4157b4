// Jest cannot load the server's ES modules, so the server runs here and takes orders over IPC.
import { startBackend } from '../../../e2e/support/backend.js';
import { apiClient } from '../../../server/test/support/api.js';
import { visitSignIn } from '../../../server/test/support/sign-in-page.js';

// Nothing needs closing by hand: this process ends with its parent's test.
const { url, mails, scanService, signIn } = await startBackend(
  { after() {} },
  { env: JSON.parse(process.argv[2]) },
);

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
  call: (token, ...request) => apiClient(url, token).call(...request),
};

process.on('message', async ({ id, order, args }) => {
  process.send({ id, answer: await ORDERS[order](...args) });
});
process.on('disconnect', () => process.exit());
process.send({ id: 'ready' });
