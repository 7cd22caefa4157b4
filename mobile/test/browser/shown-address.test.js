import * as fc from 'fast-check';

import { locate } from '@/features/browser/policy/place';
import { shownAddress } from '@/features/browser/policy/present';

const show = (url) => shownAddress(locate(url));

test.each([
  ['https://www.garden.example/a?b', 'www.', 'garden.example'],
  ['https://sbi.bank.in:pw@garden.example/', '', 'garden.example'],
  ['https://sbi.bank.in.secure.login.garden.example/', '…re.login.', 'garden.example'],
  ['https://alice.github.io/', '', 'alice.github.io'],
  ['https://garden.example:8443/', '', 'garden.example:8443'],
  ['https://p\u0430ypal.example/', '', 'xn--pypal-4ve.example'],
  ['https://भारत.example/', '', 'भारत.example'],
  ['https://203.0.113.9/', '', '203.0.113.9'],
])('%s shows as %s%s', (url, prefix, domain) => {
  expect(show(url)).toEqual({ prefix, domain, isSecure: true });
});

test('HTTP is not secure', () => {
  expect(show('http://garden.example/').isSecure).toBe(false);
});

test('the address to copy keeps its fragment and loses its user-info', () => {
  expect(locate('https://me:pw@garden.example/a?b#c').url).toBe('https://garden.example/a?b#c');
});

test('whatever the host, its end is shown and the registrable domain is whole', () => {
  const label = fc.stringMatching(/^[a-w][a-z0-9]{0,40}$/);
  fc.assert(
    fc.property(fc.array(label, { maxLength: 5 }), label, (subdomains, name) => {
      const host = [...subdomains, name, 'example'].join('.');
      const { prefix, domain } = show(`https://${host}/`);
      expect(domain).toBe(`${name}.example`);
      expect(host.endsWith(prefix.replace('…', '') + domain)).toBe(true);
      expect(prefix.startsWith('…')).toBe(prefix + domain !== host);
    }),
    { seed: 3 },
  );
});
