import { parseAddress } from '../engine/address/parse-address.js';
import { siteOf } from '../engine/sites/site-of.js';

const SIGN_IN_WORD = /(^|[^a-z])(log-?[io]n|sign[-_]?in|auth|oauth2?|sso|accounts?)([^a-z]|$)/i;

const isKind = (kind) => (row) => row.kind === kind;
const isHonest = (matches) => (row) =>
  row.kind === 'benign' && row.verdict !== 'refused' && matches(parseAddress(row.url));

/** Each figure is the percentage of some rows that got one verdict, with the limit it must keep. */
const FIGURES = [
  { label: 'Phishing called Risky', of: isKind('phishing'), verdict: 'risky', atLeast: 75 },
  { label: 'Benign called Risky', of: isKind('benign'), verdict: 'risky', atMost: 0.5 },
  { label: 'Benign called Safe', of: isKind('benign'), verdict: 'safe', atLeast: 85 },
  { label: 'Phishing called Safe', of: isKind('phishing'), verdict: 'safe', atMost: 3 },
  {
    label: 'Real sign-in pages called Risky',
    of: isHonest(({ subdomain, path }) => SIGN_IN_WORD.test(subdomain + path)),
    verdict: 'risky',
    atMost: 1,
  },
  {
    label: 'Honest pages on shared hosts called Risky',
    of: isHonest((address) => siteOf(address).isTenant),
    verdict: 'risky',
    atMost: 1,
  },
  {
    label: '.bank.in sites called Risky',
    of: isHonest(({ host }) => host.endsWith('.bank.in')),
    verdict: 'risky',
    atMost: 0,
  },
  {
    label: 'Role email addresses called Risky',
    of: isKind('email'),
    verdict: 'risky',
    atMost: 0.5,
  },
  {
    label: 'Verdicts changed by a click id',
    of: isKind('click-id'),
    verdict: 'changed',
    atMost: 0.5,
  },
];

/** The figures that these `{ url, kind, verdict }` rows have any rows for. */
export function figuresOf(rows, definitions = FIGURES) {
  return definitions.flatMap(({ label, of, verdict, atLeast, atMost }) => {
    const counted = rows.filter(of);
    if (counted.length === 0) return [];
    const hits = counted.filter((row) => row.verdict === verdict).length;
    const percent = (100 * hits) / counted.length;
    const isMet = atMost === undefined ? percent >= atLeast : percent <= atMost;
    const limit = atMost === undefined ? `at least ${atLeast}%` : `at most ${atMost}%`;
    return { label, hits, total: counted.length, percent, isMet, limit };
  });
}

export function printFigures(title, figures, { withLimits = false } = {}) {
  console.log(`\n${title}`);
  for (const { label, hits, total, percent, isMet, limit } of figures) {
    const measured = `  ${label.padEnd(44)}${percent.toFixed(2).padStart(6)}%  ${hits} of ${total}`;
    console.log(
      withLimits ? `${measured.padEnd(72)}${isMet ? 'meets' : 'MISSES'} ${limit}` : measured,
    );
  }
}
