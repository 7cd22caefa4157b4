import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { aboutLanguage, LANGUAGES } from '@engine';

import { APP_LOCALES } from '@/i18n/app-locales';
import { formatDateAndTime } from '@/i18n/dates';
import { formatRupees } from '@/i18n/numbers';

function flatten(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

function sourcesIn(folder) {
  const root = path.join(__dirname, '../..', folder);
  return readdirSync(root, { recursive: true })
    .filter((file) => /\.jsx?$/.test(file))
    .map((file) => readFileSync(path.join(root, file), 'utf8'));
}

test('every key that the code names exists', () => {
  const keys = flatten(APP_LOCALES.en.texts).map(([key]) => key);
  const code = [...sourcesIn('app'), ...sourcesIn('src')].join('\n');
  const named = [...code.matchAll(/\b(?:t|translate)\(\s*'([\w.]+)'/g)].map(([, key]) => key);

  expect(named.length).toBeGreaterThan(100);
  expect(named.filter((key) => !keys.includes(key) && !keys.includes(`${key}.other`))).toEqual([]);
});

test.each(LANGUAGES)('%s writes dates in its own script', (language) => {
  const ownScript = new RegExp(`\\p{Script=${aboutLanguage(language).script}}`, 'u');
  expect(formatDateAndTime(new Date(2027, 0, 6, 9, 30), language)).toMatch(ownScript);
});

test.each([
  ['7999.00', '₹7,999'],
  ['149.5', '₹149.50'],
  ['250000', '₹2,50,000'],
])('the amount %s reads %s', (amount, expected) => {
  expect(formatRupees(amount)).toBe(expected);
});
