import { BRAND_SCAMS, HONEST_LINKS, OTHER_SCAMS } from './addresses.js';

const WORDS = `kaveri mango river metro silk studio news daily cloud care tech city store school
  travel login secure verify update paytm hdfc amazon print garden music health auto`.split(/\s+/);
const SUFFIXES = 'com com com in in co.in org net io xyz top pages.dev github.io'.split(' ');
const SUBDOMAINS = ['', '', 'www.', 'www.', 'app.', 'mail.portal.'];
const WRITTEN = [...HONEST_LINKS, ...BRAND_SCAMS.map(([link]) => link), ...OTHER_SCAMS];

/** The same `count` addresses on every run: one in ten from addresses.js, the rest made up. */
export function sampleAddresses(count) {
  let seed = 1;
  const below = (limit) => (seed = (seed * 48271) % 2147483647) % limit;
  const pick = (list) => list[below(list.length)];
  const token = () => below(2 ** 30).toString(36);

  return Array.from({ length: count }, (_, index) => {
    if (index % 10 === 0)
      return WRITTEN[(index / 10) % WRITTEN.length].replace(/^(?!http)/, 'https://');
    const name = pick(WORDS) + pick(['', '', '-']) + pick([pick(WORDS), token().slice(0, 4)]);
    const path = Array.from({ length: below(4) }, () => pick([pick(WORDS), token()])).join('/');
    const query = pick(['', '', '', `?id=${token()}&ref=${pick(WORDS)}`]);
    return `https://${pick(SUBDOMAINS)}${name}.${pick(SUFFIXES)}/${path}${query}`;
  });
}
