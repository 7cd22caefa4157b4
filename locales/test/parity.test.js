import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { describe, test } from 'node:test';

import * as locales from '../index.js';

const FOLDER = new URL('..', import.meta.url);
const scriptOf = (language) => new RegExp(`\\p{Script=${locales[language].about.script}}`, 'u');
const translations = Object.keys(locales).filter((language) => language !== 'en');

const flatten = (texts, prefix) =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[`${prefix}.${key}`, value]] : flatten(value, `${prefix}.${key}`),
  );

/** Every text of a language, as `[key, text]`. */
async function textsIn(language) {
  const { verdicts, server } = locales[language];
  const { default: app } = await import(`../${language}/app/texts.js`);
  return [
    ...verdicts.flatMap((area) => flatten(area, 'verdicts')),
    ...flatten(server, 'server'),
    ...flatten(app, 'app'),
  ];
}

const outline = (texts) =>
  Object.fromEntries(texts.map(([key, text]) => [key, new Set(text.match(/%\{\w+\}/g))]));

const english = await textsIn('en');

test('every folder is a listed language', () => {
  const folders = readdirSync(FOLDER).filter((name) => /^[a-z]{2,3}$/.test(name));
  assert.deepEqual(folders, Object.keys(locales));
});

test('no two areas define one key', () => {
  const keys = english.map(([key]) => key);
  assert.deepEqual(
    keys.filter((key, at) => keys.indexOf(key) !== at),
    [],
  );
});

for (const language of translations) {
  describe(language, () => {
    test('has the keys and placeholders that English has', async () => {
      assert.deepEqual(outline(await textsIn(language)), outline(english));
    });

    test('is written in its own script, and in no other language’s', async () => {
      const others = translations.filter(
        (other) => locales[other].about.script !== locales[language].about.script,
      );
      for (const [key, text] of await textsIn(language)) {
        // A label of the app may be a name that stays as it is, such as "QR".
        const mayStay = key.startsWith('app.') && /\S/.test(text) && !/(?:[a-z]+ ){2}/i.test(text);
        if (!mayStay) assert.match(text, scriptOf(language), key);
        for (const other of others) assert.doesNotMatch(text, scriptOf(other), key);
      }
    });
  });
}
