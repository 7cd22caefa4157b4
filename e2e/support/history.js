// What a person does on History, and what the server then holds.
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import { button, check, goBack, part, see, tab } from './actions.js';

const PATIENCE_MS = 30_000;

/** Waits until `read` gives `expected`. */
export async function eventually(read, expected) {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    const actual = await read();
    try {
      return assert.deepEqual(actual, expected);
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(100);
    }
  }
}

// The tests name each scan by its site: 'one' is https://one.example/.
const namesIn = (texts) => texts.map((text) => text.match(/([\w-]+)\.example/)[1]).sort();

export async function checkSite(page, name, { isOffline = false } = {}) {
  await check(page, `${name}.example`);
  if (isOffline) await see(page, 'This check is saved');
  else await see(page, 'Phishing score');
  await goBack(page);
}

/** Comes to History from another tab, which also makes the phone sync. */
export async function seeHistory(page, names) {
  await tab(page, 'Check').click();
  await tab(page, 'History').click();
  if (names.length === 0) await part(page, 'history').getByText('No checks yet').waitFor();
  const rows = part(page, 'history').getByTestId('scan-row');
  await eventually(async () => namesIn(await rows.allTextContents()), names);
}

export function seeOnServer(account, names) {
  const read = async () => namesIn((await account.pull()).scans.map((scan) => scan.target));
  return eventually(read, names);
}

export async function pressAndConfirm(page, name, confirmation = name) {
  await button(page, name).click();
  await button(page.getByRole('dialog'), confirmation).click();
}
