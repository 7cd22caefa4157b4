import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lookUp } from '../../engine/model/name-table.js';
import { buildNameTable } from '../build-name-table.js';

const entries = Array.from({ length: 20000 }, (_, at) => ({
  name: `${'abc'[at % 3]}-site-${Math.floor(at / 6)}.in`,
  space: 1 + (at % 2),
  value: 1 + (at % 100),
}));
const table = buildNameTable(entries, 5);

test('every name gives back its number, also where two spaces hold it', () => {
  for (const { name, space, value } of entries) assert.equal(lookUp(table, name, space), value);
});

test('other names give nothing', () => {
  for (const { name, space } of entries) assert.equal(lookUp(table, `${name}fo`, space), 0);
});

test('a name that is listed twice is refused', () => {
  assert.throws(() => buildNameTable([entries[0], entries[0]], 5), /listed twice/);
});
