import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { defang } from '../../input/clean-text.js';
import { readInput } from '../../input/read-input.js';
import { holdsFor } from '../support/properties.js';

test('leaves nothing tappable, also in a link inside the link', () => {
  const defanged = defang('https://kalpit.top/?u=http://b.in');
  assert.equal(defanged, 'hxxps://kalpit[.]top/?u=hxxp://b[.]in');
  assert.equal(defang(defanged), defanged);
});

test('a defanged link checks as the link itself', () => {
  holdsFor(fc.webUrl({ withQueryParameters: true }), (link) => {
    assert.equal(readInput(defang(link), 'link').target, readInput(link, 'link').target);
  });
});
