import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readCode } from '../../sign-in/read-code.js';

test('reads a code in any of our scripts’ digits, with spaces, hyphens or words around it', () => {
  const systems = fc.constantFrom('latn', 'deva', 'tamldec', 'telu', 'knda', 'fullwide');
  const digits = fc.array(fc.nat(9), { minLength: 6, maxLength: 6 });
  const gaps = fc.constantFrom('', ' ', '-', '\u00a0', '\u200b');
  const readsBack = (numberingSystem, code, gap) => {
    const typed = code.map((digit) => digit.toLocaleString('en', { numberingSystem })).join(gap);
    assert.equal(readCode(`code: ${typed}.`), code.join(''));
  };
  fc.assert(fc.property(systems, digits, gaps, readsBack), { seed: 1 });
});

test('refuses too few or too many digits', () => {
  for (const typed of ['', '12345', '1234567', 'abcdef']) assert.equal(readCode(typed), undefined);
});
