import assert from 'node:assert/strict';
import { test } from 'node:test';
import { networkOf } from '../../limits/network-of.js';

test('one caller is one network, however the address is written', () => {
  for (const ip of ['::ffff:192.0.2.1', '192.0.2.1:50123'])
    assert.equal(networkOf(ip), '192.0.2.1');
  for (const ip of ['2001:db8:0:1:ffff::2', '[2001:DB8:0:1::3]:443']) {
    assert.equal(networkOf(ip), networkOf('2001:db8:0:1::1'));
  }
  assert.notEqual(networkOf('2001:db8:0:2::1'), networkOf('2001:db8:0:1::1'));
  assert.equal(networkOf('made up'), networkOf(undefined));
});
