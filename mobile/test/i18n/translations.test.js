import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@engine/vocabulary';

import { formatDateAndTime } from '@/i18n/dates';
import { formatRupees } from '@/i18n/money';
import { TRANSLATIONS } from '@/i18n/translations';

const SCRIPTS = { hi: 'Devanagari', ta: 'Tamil', te: 'Telugu', kn: 'Kannada' };

function flatten(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const placeholdersIn = (text) => [...new Set(text.match(/%\{\w+\}/g))].sort();
const outline = (language) =>
  Object.fromEntries(
    flatten(TRANSLATIONS[language]).map(([key, text]) => [key, placeholdersIn(text)]),
  );

function sourcesIn(folder) {
  const root = path.join(__dirname, '../..', folder);
  return readdirSync(root, { recursive: true })
    .filter((file) => /\.jsx?$/.test(file))
    .map((file) => readFileSync(path.join(root, file), 'utf8'));
}

test('every key that the code names exists', () => {
  const keys = Object.keys(outline('en'));
  const code = [...sourcesIn('app'), ...sourcesIn('src')].join('\n');
  const named = [...code.matchAll(/\b(?:t|translate)\(\s*'([\w.]+)'/g)].map(([, key]) => key);

  expect(named.length).toBeGreaterThan(100);
  expect(named.filter((key) => !keys.includes(key) && !keys.includes(`${key}.other`))).toEqual([]);
});

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  const ownScript = new RegExp(`\\p{Script=${SCRIPTS[language]}}`, 'u');

  test('has the keys and placeholders that English has', () => {
    expect(outline(language)).toEqual(outline('en'));
  });

  test('leaves no sentence in English', () => {
    const hasThreeWords = (text) => /[a-z]+ [a-z]+ [a-z]+/i.test(text);
    const untranslated = flatten(TRANSLATIONS[language]).filter(
      ([, text]) => text.trim() === '' || (hasThreeWords(text) && !ownScript.test(text)),
    );
    expect(untranslated).toEqual([]);
  });

  test('writes dates in its own script', () => {
    expect(formatDateAndTime(new Date(2027, 0, 6, 9, 30), language)).toMatch(ownScript);
  });
});

test.each([
  ['7999.00', '₹7,999'],
  ['149.5', '₹149.50'],
  ['250000', '₹2,50,000'],
])('the amount %s reads %s', (amount, expected) => {
  expect(formatRupees(amount)).toBe(expected);
});
