// A stored scan keeps its codes and values, and is worded anew each time that it is shown.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { LANGUAGES, reasonText, signalName } from '../../wording.js';

const released = JSON.parse(readFileSync(new URL('0.1.0.json', import.meta.url)));

/** The values that 0.1.0 stored with a reason. Asking for any other fails the test. */
const onlyValues = (key, names) =>
  new Proxy(Object.fromEntries(names.map((name) => [name, `<${name}>`])), {
    get(values, name) {
      assert.ok(name in values || name === 'checked', `0.1.0 stored no ${name} with ${key}`);
      return values[name];
    },
  });

for (const language of LANGUAGES) {
  test(`every reason, closing and signal of 0.1.0 has words in ${language}`, () => {
    for (const [key, names] of Object.entries(released.reasons)) {
      assert.ok(reasonText(key, onlyValues(key, names), language), key);
    }
    const unclear = (checked) => reasonText('unclear', { site: 'kalpit.in', checked }, language);
    for (const checked of released.closings) assert.notEqual(unclear(checked), unclear());
    for (const code of released.signals) {
      assert.notEqual(signalName(code, language), code.replaceAll('-', ' '));
    }
  });
}
