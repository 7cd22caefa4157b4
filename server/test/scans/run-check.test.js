import assert from 'node:assert/strict';
import { it } from 'node:test';
import { errorText, reasonText } from '../../../engine/index.js';
import { judgeLink } from '../../../engine/judge.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { startServer } from '../support/server.js';
import { heldAnalyser, standInAnalyser } from '../support/stand-in-analyser.js';

describeOnBothDatabases('POST /scans/check', (newLocation) => {
  const start = async (t, options) => startServer(t, { location: await newLocation(), ...options });
  const signedIn = async (t, options) => (await start(t, options)).signIn();

  it('answers with the engine’s judgement in the asked language, and stores that', async (t) => {
    const asha = await signedIn(t);
    const createdAt = '2026-03-01T10:00:00.000Z';
    const fields = { id: 'first', source: 'qr', language: 'ta', createdAt };
    const { body } = await asha.check(' SBI-kyc-update.example.net/login#private ', fields);

    const target = 'https://sbi-kyc-update.example.net/login';
    const judgement = judgeLink(target);
    const { completedAt, verdict, ...rest } = body;
    assert.deepEqual(rest, {
      openUrl: null,
      ...judgement,
      id: 'first',
      type: 'url',
      source: 'qr',
      target,
      domain: 'example.net',
      reason: reasonText(judgement.reasonKey, judgement.reasonValues, 'ta'),
      createdAt,
    });
    assert.ok(completedAt > createdAt);
    assert.notEqual(verdict, 'safe');
    assert.deepEqual((await asha.pull()).scans, [body]);
  });

  it('checks an email address', async (t) => {
    const { body } = await (await signedIn(t)).check('help@Mail.Example.org', { type: 'email' });
    assert.deepEqual(
      [body.target, body.domain, body.finalUrl],
      ['help@mail.example.org', 'example.org', null],
    );
  });

  it('takes the verdict from the score, and the domain from where the link led', async (t) => {
    const analyser = standInAnalyser((target) => ({
      phishingScore: Number(target.split('/').at(-1)),
      finalUrl: 'https://www.example.net/',
    }));
    const asha = await signedIn(t, { analyser });
    const verdicts = { 29: 'safe', 30: 'unknown', 69: 'unknown', 70: 'risky' };
    for (const [score, verdict] of Object.entries(verdicts)) {
      const { body } = await asha.check(`example.org/${score}`);
      assert.deepEqual([body.verdict, body.domain], [verdict, 'example.net']);
    }
  });

  it('refuses what the engine cannot read, in the asked language, and stores nothing', async (t) => {
    const asha = await signedIn(t);
    for (const [target, type, error] of [
      ['ftp://example.org/', 'url', 'not-web-link'],
      ['', 'url', 'invalid-link'],
      [`https://example.org/${'a'.repeat(2048)}`, 'url', 'too-long'],
      ['abc@@x', 'email', 'invalid-email'],
    ]) {
      const { status, body } = await asha.check(target, { type, language: 'hi' });
      assert.deepEqual([status, body], [400, { error, message: errorText(error, 'hi') }]);
    }
    assert.deepEqual((await asha.pull()).scans, []);
  });

  it('stores or refuses a target with odd characters, and never fails on one', async (t) => {
    const asha = await signedIn(t);
    for (const odd of ['\0', '\ud800', "';--", '\u202e', '😀', '%00']) {
      const link = await asha.check(`https://example.org/a${odd}b`);
      const email = await asha.check(`a${odd}b@example.org`, { type: 'email' });
      for (const { status } of [link, email]) assert.ok([200, 400].includes(status), odd);
    }
  });

  it('does not believe a phone whose clock is ahead', async (t) => {
    const { body } = await (
      await signedIn(t)
    ).check('example.org', { createdAt: '2999-01-01T00:00:00Z' });
    assert.ok(body.createdAt <= body.completedAt);
  });

  it('answers a repeated id from storage, in the newly asked language', async (t) => {
    const analyser = standInAnalyser();
    const asha = await signedIn(t, { analyser, env: { CHECKS_PER_MINUTE: '1' } });
    const { body: first } = await asha.check('example.org', { id: 'same' });
    const { body: again } = await asha.check('example.org', { id: 'same', language: 'kn' });
    const reason = reasonText(first.reasonKey, first.reasonValues, 'kn');
    assert.deepEqual(again, { ...first, reason });
    assert.equal(analyser.targets.length, 1);
  });

  it('adds one row when retries race', async (t) => {
    const asha = await signedIn(t);
    const retries = Array.from({ length: 10 }, () => asha.check('example.org', { id: 'same' }));
    const answers = await Promise.all(retries);
    const { scans } = await asha.pull();
    for (const { body } of answers) assert.deepEqual([body], scans);
  });

  it('never gives one target the verdict of another', async (t) => {
    const asha = await signedIn(t);
    await asha.check('example.org', { id: 'same' });
    const { status, body } = await asha.check('example.net', { id: 'same' });
    assert.deepEqual([status, body.error], [409, 'id-in-use']);
  });

  it('lets evidence raise its own scan and no other, and keeps it', async (t) => {
    const asha = await signedIn(t);
    const evidence = { findings: ['kyc-demand', 'link-not-brands'], brand: 'hdfc-bank' };
    const { body: raised } = await asha.check('wikipedia.org', { id: 'raised', evidence });
    const { body: alone } = await asha.check('wikipedia.org');

    assert.deepEqual([raised.verdict, raised.evidence], ['risky', evidence]);
    assert.match(raised.reason, /HDFC Bank/);
    assert.deepEqual([alone.verdict, 'evidence' in alone], ['safe', false]);
    assert.deepEqual((await asha.pull()).scans, [raised, alone]);
    assert.deepEqual((await asha.check('wikipedia.org', { id: 'raised', evidence })).body, raised);
    assert.equal((await asha.check('wikipedia.org', { id: 'raised' })).status, 409);
    assert.equal((await asha.check('wikipedia.org', { id: alone.id, evidence })).status, 409);
  });

  it('takes nothing as evidence but known codes, and is never reassured by it', async (t) => {
    const asha = await signedIn(t, { analyser: standInAnalyser(() => ({ phishingScore: 99 })) });
    for (const evidence of [
      'kyc-demand',
      {},
      { findings: ['Dear Asha'] },
      { findings: ['official-site'] },
      { findings: ['kyc-demand'], brand: 'Dear Asha' },
      { findings: ['kyc-demand'], phishingScore: 0 },
    ]) {
      const { status, body } = await asha.check('example.org', { evidence });
      assert.deepEqual([status, body.error], [400, 'invalid-request'], JSON.stringify(evidence));
    }
    const { body } = await asha.check('example.org', { evidence: { findings: ['kyc-demand'] } });
    assert.equal(body.phishingScore, 99);
  });

  it('does not bring back a scan that was deleted while it was being checked', async (t) => {
    const { analyser, reached, release } = heldAnalyser();
    const asha = await signedIn(t, { analyser });
    const checking = asha.check('example.org', { id: 'gone' });
    await reached;
    await asha.call('DELETE', '/scans/gone');
    release();
    for (const { status, body } of [
      await checking,
      await asha.check('example.org', { id: 'gone' }),
    ]) {
      assert.deepEqual([status, body.error], [410, 'scan-deleted']);
    }
    assert.deepEqual((await asha.pull()).scans, []);
  });

  it('limits each user apart, before any analysis', async (t) => {
    const analyser = standInAnalyser();
    const server = await start(t, { analyser, env: { CHECKS_PER_MINUTE: '3' } });
    const asha = await server.signIn();
    const answers = await Promise.all(Array.from({ length: 5 }, () => asha.check('example.org')));
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 200, 200, 429, 429]);
    assert.equal(analyser.targets.length, 3);
    assert.equal(
      (await (await server.signIn('ravi@example.com')).check('example.org')).status,
      200,
    );
  });

  it('drains a queue that waits as long as Retry-After says, and no less', async (t) => {
    const asha = await signedIn(t, { env: { CHECKS_PER_MINUTE: '3' } });
    let now = Date.now();
    t.mock.method(Date, 'now', () => now);
    const waits = [];
    for (let number = 0; number < 8; number += 1) {
      const send = () => asha.check('example.org', { id: `queued-${number}` });
      const { status, headers } = await send();
      if (status === 429) {
        waits.push(Number(headers.get('retry-after')));
        now += (waits.at(-1) - 1) * 1000;
        assert.equal((await send()).body.error, 'too-many-checks');
        now += 1000;
        assert.equal((await send()).status, 200);
      }
      now += 2500;
    }
    assert.deepEqual(waits, [53, 53]);
    assert.equal((await asha.pull()).scans.length, 8);
  });
});
