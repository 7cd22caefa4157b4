// What a person does in the app. Screens stay mounted beneath one another, so only what is
// visible counts. Tabs that are not in front still count: pass a tab's `part` as `page` to
// leave them out.
import { LANGUAGES } from '../../engine/index.js';
import { startBackend } from './backend.js';
import { openPhone } from './phone.js';

const TEXTS = {};
for (const language of LANGUAGES) {
  TEXTS[language] = (await import(`../../locales/${language}/app/texts.js`)).default;
}

export const textsIn = (language) => TEXTS[language];

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name, exact: true });
export const part = (page, testId) => page.getByTestId(testId).filter({ visible: true });
export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
export const see = (page, text, options) => shown(page, text).waitFor(options);

export const seeVerdict = (page, word, options) =>
  part(page, 'verdict').getByText(word, { exact: true }).waitFor(options);

export async function seeScanRows(page, count) {
  const rows = part(page, 'scan-row');
  if (count > 0) await rows.nth(count - 1).waitFor();
  await rows.nth(count).waitFor({ state: 'detached' });
}

/** From any tab, types `text` on Home and taps Check. `kind` is link or email. */
export async function check(page, text, { kind = 'link', language = 'en' } = {}) {
  const texts = textsIn(language);
  await tab(page, texts.tabs.check).click();
  await tab(page, texts.check[kind].tab).click();
  await page.getByLabel(texts.check[kind].label).fill(text);
  await button(page, texts.check.submit).click();
}

export const goBack = (page, language = 'en') =>
  button(page, textsIn(language).common.back).click();

/** A new account on a new server, signed in on a phone. `options` are openPhone's, and `env`. */
export async function startSignedIn(t, { env, ...options } = {}) {
  const backend = await startBackend(t, { env });
  const account = await backend.signIn();
  return { backend, account, page: await openPhone(t, { backend, account, ...options }) };
}
