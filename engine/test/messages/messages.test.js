import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { errorText, reasonText, signalName } from '../../messages/messages.js';
import { LANGUAGES } from '../../vocabulary.js';

const SCRIPT_OF = {
  hi: /\p{sc=Deva}/u,
  ta: /\p{sc=Taml}/u,
  te: /\p{sc=Telu}/u,
  kn: /\p{sc=Knda}/u,
};

async function textsOf(folder, language) {
  const sections = Object.entries(await import(`../../${folder}/locales/${language}.js`));
  return sections.flatMap(([section, texts]) =>
    Object.entries(texts).map(([key, text]) => [`${section}.${key}`, text]),
  );
}

const outline = (texts) =>
  Object.fromEntries(texts.map(([key, text]) => [key, new Set(text.match(/%\{\w+\}/g))]));

for (const folder of ['messages', 'journey']) {
  describe(`${folder}/locales`, () => {
    for (const language of LANGUAGES.filter((code) => code !== 'en')) {
      test(`${language} has English’s keys and placeholders, in its own script`, async () => {
        const texts = await textsOf(folder, language);
        assert.deepEqual(outline(texts), outline(await textsOf(folder, 'en')));
        const otherScripts = Object.values(SCRIPT_OF).filter((one) => one !== SCRIPT_OF[language]);
        for (const [key, text] of texts) {
          assert.match(text, SCRIPT_OF[language], key);
          for (const script of otherScripts) assert.doesNotMatch(text, script, key);
        }
      });
    }
  });
}

test('the two catalogues share no key', async () => {
  const [address, journey] = [await textsOf('messages', 'en'), await textsOf('journey', 'en')];
  assert.deepEqual(
    journey.filter(([key]) => new Map(address).has(key)),
    [],
  );
});

test('a reason says how little was checked only when told to', () => {
  const values = { site: 'kalpit.in' };
  assert.match(reasonText('unclear', { ...values, checked: 'address' }, 'en'), /Only the address/);
  assert.match(reasonText('free-mail', { ...values, checked: 'sender' }, 'en'), /can be forged/);
  assert.doesNotMatch(reasonText('unclear', values, 'en'), /Only the address/);
});

test('values stay text', () => {
  assert.match(reasonText('unclear', { site: '$& %{brand}', brand: 'X' }, 'en'), /\$& %\{brand\}/);
});

test('what a newer server sends does not break an older phone', () => {
  for (const key of ['next-release', 'constructor'])
    assert.equal(reasonText(key, {}, 'ta'), undefined);
  assert.equal(signalName('next-release', 'ta'), 'next release');
  assert.equal(errorText('not-web-link', 'fr'), 'Only web links can be checked');
});
