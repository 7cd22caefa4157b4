import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isPublicAddress, isWebPort } from '../../../analysis/network/address-guard.js';

const REFUSED = {
  'this machine': ['0.0.0.0', '0.1.2.3', '127.0.0.1', '127.255.255.254', '::', '::1'],
  'private networks': ['10.0.0.1', '172.16.0.1', '172.31.255.255', '192.168.1.1', 'fd12::1'],
  'link-local and carrier networks': ['169.254.1.1', '100.64.0.1', 'fe80::1%eth0', 'fec0::1'],
  "a cloud host's own services": ['169.254.169.254', '168.63.129.16', 'fd00:ec2::254'],
  'reserved ranges': [
    '192.0.0.8',
    '192.0.2.1',
    '198.18.0.1',
    '240.0.0.1',
    '2001:db8::1',
    '4000::1',
  ],
  'multicast and broadcast': ['224.0.0.1', '255.255.255.255', 'ff02::1'],
  'other spellings': ['0x7f.1', '2130706433', '010.0.0.1', '127.1', 'localhost', '[::1]', ''],
};

for (const [kind, addresses] of Object.entries(REFUSED)) {
  test(`refuses ${kind}`, () => assert.deepEqual(addresses.filter(isPublicAddress), []));
}

test('allows public addresses, up to the edges of the private ranges', () => {
  const addresses = ['9.255.255.255', '11.0.0.0', '172.32.0.0', '100.128.0.0', '2400:cb00::1'];
  assert.deepEqual(addresses.filter(isPublicAddress), addresses);
});

test('refuses every IPv6 form that carries an IPv4 address', () => {
  const half = fc.nat(0xffff).map((value) => value.toString(16));
  const property = fc.property(half, half, (high, low) => {
    const prefixes = ['::', '::ffff:', '::ffff:0:', '64:ff9b::', '64:ff9b:1::', '2001:0:1:2:3:4:'];
    const forms = [...prefixes, '2400:cb00::5efe:', '2400:cb00::200:5efe:']
      .map((prefix) => `${prefix}${high}:${low}`)
      .concat(`2002:${high}:${low}::1`, '::ffff:11.0.0.1', '::11.0.0.1');
    assert.deepEqual(forms.filter(isPublicAddress), []);
  });
  fc.assert(property, { seed: 1 });
});

test('allows only the ports that web sites use', () => {
  assert.deepEqual([0, 22, 25, 80, 443, 5432, 8080, 8443].filter(isWebPort), [80, 443, 8080, 8443]);
});
