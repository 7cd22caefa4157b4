import { verdictFor } from '@engine';
import { judgeLink } from '@engine/judge';

import {
  addressToCopy,
  addressToOpen,
  reasonOf,
  verdictMessage,
} from '@/features/checks/scan-text';
import { translate } from '@/i18n';

function scanOf(normalizedTarget, fields) {
  const judgement = judgeLink(normalizedTarget);
  const verdict = verdictFor(judgement.phishingScore);
  return { ...judgement, verdict, normalizedTarget, fragment: '', ...fields };
}

test('a shared Risky verdict holds nothing that can be tapped', () => {
  const message = verdictMessage(scanOf('https://paytm-kyc.example/login'), translate, 'en');
  expect(message).toMatch(/^Risky/);
  expect(message).toContain('hxxps://paytm-kyc[.]example/login');
  expect(message).not.toMatch(/https?:|\w\.\w/);
});

test('a shared Safe verdict keeps its link whole, without the fragment', () => {
  const scan = scanOf('https://www.wikipedia.org/', { fragment: '#private' });
  expect(verdictMessage(scan, translate, 'en').split('\n')[1]).toBe('https://www.wikipedia.org/');
});

test('a link opens where it was judged, and copies as it was given', () => {
  const scan = scanOf('https://short.example/a', {
    finalUrl: 'https://long.example/b',
    openUrl: 'https://long.example/start',
    fragment: '#key',
  });
  expect(addressToOpen(scan)).toBe('https://long.example/start#key');
  expect(addressToOpen({ ...scan, openUrl: null })).toBe('https://long.example/b#key');
  expect(addressToCopy(scan)).toBe('https://short.example/a#key');
});

test('a stored reason follows the language, unless its key is from a newer server', () => {
  const scan = scanOf('https://www.wikipedia.org/', { reason: 'As it came.' });
  expect(reasonOf(scan, 'kn')).toMatch(/\p{Script=Kannada}/u);
  expect(reasonOf({ ...scan, reasonKey: 'not-yet-invented' }, 'kn')).toBe('As it came.');
});
