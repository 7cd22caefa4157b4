import { button, tab, textsIn } from './actions.js';
import { pressAndConfirm } from './history.js';

/** Taps Sign in and fills the server's own page. `readCode` gives the code that was sent. */
export async function signInThroughPage(page, { email, readCode, language = 'en' }) {
  const texts = textsIn(language);
  const opening = page.waitForEvent('popup');
  await button(page, texts.signIn.button).click();
  const popup = await opening;

  await popup.locator('input[name=email]:visible').fill(email);
  await popup.keyboard.press('Enter');
  const codeField = popup.locator('input[name=code]');
  await codeField.waitFor();
  await codeField.fill(await readCode());
  await popup.keyboard.press('Enter');
  await tab(page.isClosed() ? popup : page, texts.tabs.check).waitFor();
}

export async function signOut(page) {
  await tab(page, 'Settings').click();
  await pressAndConfirm(page, 'Sign out');
  await button(page, 'Sign in').waitFor();
}
