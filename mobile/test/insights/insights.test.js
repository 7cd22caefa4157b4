import { readInsights } from '@/features/insights/insights.repository';
import { stackDays } from '@/features/insights/stack-days';
import { useSession } from '@/features/session/session.store';

import { storeScan } from '../history/support/scans';
import { resetPhone } from '../support/phone';

// In the time zone of whoever runs the test. The span holds a change of clocks in many zones.
const local = (day, ...time) => new Date(2025, 3, day, ...time).getTime();
const NOW = local(5, 12);

const insights = () => readInsights('me', NOW);
const store = (fields) => storeScan({ createdAt: NOW, ...fields });

beforeEach(async () => {
  await resetPhone();
  useSession.setState({ user: { id: 'me' } });
});

test("failed, pending and other users' scans count for nothing", async () => {
  await store({ status: 'failed', verdict: null });
  await store({ status: 'pending', verdict: null });
  await store({ userId: 'someone-else', verdict: 'risky', domain: 'bad.example' });
  const { days, ...figures } = await insights();
  expect(figures).toEqual({
    totals: { safe: 0, unknown: 0, risky: 0 },
    riskyThisMonth: 0,
    topDomains: [],
    hasChecks: true,
    sources: { manual: 0, qr: 0, share: 0, browser: 0, recheck: 0 },
  });
  expect(days.map((day) => day.safe + day.unknown + day.risky)).toEqual(Array(30).fill(0));
});

test('totals and sources count every verdict, however old', async () => {
  await store({ verdict: 'safe', source: 'qr', createdAt: local(-900) });
  await store({ verdict: 'unknown', source: 'qr' });
  await store({ verdict: 'unknown', source: 'browser', type: 'email' });
  expect(await insights()).toMatchObject({
    totals: { safe: 1, unknown: 2, risky: 0 },
    sources: { manual: 0, qr: 2, browser: 1 },
  });
});

test("days begin at the phone's midnight", async () => {
  await store({ verdict: 'risky', createdAt: local(5) });
  await store({ verdict: 'safe', createdAt: local(5) - 1 });
  await store({ verdict: 'unknown', createdAt: local(5 - 29) });
  await store({ verdict: 'unknown', createdAt: local(5 - 29) - 1 });
  const { days } = await insights();
  expect(days.map((day) => day.date)).toEqual(Array.from({ length: 30 }, (_, n) => local(n - 24)));
  expect(days[0]).toMatchObject({ safe: 0, unknown: 1, risky: 0 });
  expect(days[28]).toMatchObject({ safe: 1, unknown: 0, risky: 0 });
  expect(days[29]).toMatchObject({ safe: 0, unknown: 0, risky: 1 });
});

test("this month's figure counts each Risky link once, from the first of the month", async () => {
  await store({ verdict: 'risky', createdAt: local(1) });
  await store({ verdict: 'risky', createdAt: local(1) - 1, target: 'https://march.example/' });
  await store({ verdict: 'risky', source: 'recheck' });
  await store({ verdict: 'risky', type: 'email', target: 'a@mail.example' });
  await store({ verdict: 'unknown' });
  expect((await insights()).riskyThisMonth).toBe(1);
});

test("top domains rank Risky links, and leave a scammer's mail provider out", async () => {
  for (const target of [
    'once.example/',
    'once.example/',
    'twice.example/a',
    'www.twice.example/b',
  ]) {
    await store({ verdict: 'risky', target: `https://${target}` });
  }
  await store({ verdict: 'risky', target: 'a@mail.example', type: 'email' });
  await store({ verdict: 'unknown', target: 'https://unsure.example/' });
  expect((await insights()).topDomains).toEqual([
    { domain: 'twice.example', count: 2 },
    { domain: 'once.example', count: 1 },
  ]);
});

test.each([
  ['https://sites.google.com/view/free-prize/home', null, 'sites.google.com/view/free-prize'],
  ['https://github.com/kyc-help/app/releases', null, 'github.com/kyc-help'],
  ['https://bit.ly/3abc', 'https://refund.weebly.com/form', 'refund.weebly.com'],
  ['https://bit.ly/3abc', null, 'bit.ly/3abc'],
  ['https://cloak.example/go', 'https://www.google.com/', 'cloak.example'],
])('%s, leading to %s, is held against %s', async (target, finalUrl, domain) => {
  await store({ verdict: 'risky', target, finalUrl });
  expect((await insights()).topDomains).toEqual([{ domain, count: 1 }]);
});

test('each layer of the chart rests on the one below', () => {
  const { layers } = stackDays([
    { risky: 1, unknown: 0, safe: 4 },
    { risky: 0, unknown: 2, safe: 1 },
  ]);
  expect(layers).toEqual([
    { verdict: 'risky', bottom: [0, 0], top: [1, 0], total: 1 },
    { verdict: 'unknown', bottom: [1, 0], top: [1, 2], total: 2 },
    { verdict: 'safe', bottom: [1, 2], top: [5, 3], total: 5 },
  ]);
});

test.each([
  [0, 2],
  [3, 4],
  [38, 38],
  [41, 60],
  [3333, 3400],
])('a peak of %i is drawn under a ceiling of %i', (safe, ceiling) => {
  expect(stackDays([{ risky: 0, unknown: 0, safe }]).ceiling).toBe(ceiling);
});
