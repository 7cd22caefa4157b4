// The page script alone in a Chromium page, at document start, with no app around it.
import { PAGE_SCRIPT } from '@/features/browser/page-script';

import { UNFAMILIAR } from '../fixtures/sites.js';

// Messages stay in the page's top frame, so that reading them waits for nothing.
const BRIDGE = `window.sent = [];
window.ReactNativeWebView = { postMessage: (data) => top.sent.push(data) };`;
const PATIENCE_MS = 4000;

/** For the file: one page, in which `show(html)` loads a new document. */
export function withScriptedPage() {
  let context, page, html;

  beforeAll(async () => {
    context = await global.chromium.newContext({ viewport: { width: 390, height: 640 } });
    await context.addInitScript(`${BRIDGE}\n${PAGE_SCRIPT}`);
    await context.route(`https://${UNFAMILIAR}/shown`, (route) =>
      route.fulfill({ contentType: 'text/html; charset=utf-8', body: html }),
    );
    page = await context.newPage();
  });
  afterAll(() => context.close());

  const sent = async (guard) =>
    (await page.evaluate('sent'))
      .map((data) => ({ ...JSON.parse(data), length: data.length }))
      .filter((message) => message.guard === guard);

  /** The newest message of that sort, once it passes `check`. */
  async function until(guard, check = () => {}) {
    for (const deadline = Date.now() + PATIENCE_MS; ; await page.waitForTimeout(20)) {
      const newest = (await sent(guard)).pop();
      try {
        expect(newest).toBeDefined();
        check(newest);
        return newest;
      } catch (error) {
        if (Date.now() > deadline) throw error;
      }
    }
  }

  return {
    get page() {
      return page;
    },
    async show(body, waitUntil = 'load') {
      html = `<!doctype html>${body}`;
      await page.goto(`https://${UNFAMILIAR}/shown`, { waitUntil });
    },
    sent,
    until,
    untilSummary: async (wanted = {}) =>
      (await until('page', ({ page: summary }) => expect(summary).toMatchObject(wanted))).page,
    untilSecret: (kind) => until('secret', (message) => expect(message.kind).toBe(kind)),
    kindsSent: async () => (await sent('secret')).map(({ kind }) => kind),
  };
}
