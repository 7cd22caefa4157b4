import assert from 'node:assert/strict';
import { test } from 'node:test';

import { errorText, reasonText, signalName } from '../wording.js';
import { worded } from './support/worded.js';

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

test('a reason that lacks a value is not worded with a gap', () => {
  assert.equal(reasonText('lookalike', { site: 'paypa1.example' }, 'en'), undefined);
});

test('the tests’ own check of wording fails on a missing value, reason or signal', () => {
  const whole = { reasonKey: 'unclear', reasonValues: { site: 'kalpit.in' }, signals: ['no-tls'] };
  assert.equal(worded(whole), whole);
  for (const gap of [{ reasonValues: {} }, { reasonKey: 'no-such' }, { signals: ['no-such'] }]) {
    assert.throws(() => worded({ ...whole, ...gap }), assert.AssertionError);
  }
});
