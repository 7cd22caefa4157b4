import assert from 'node:assert/strict';
import { test } from 'node:test';

import { judgeLink } from '../../judge-link.js';
import { EVIDENCE_CODES, withEvidence } from '../../signals/evidence.js';
import { verdictFor } from '../../verdict.js';
import { reasonText } from '../../wording.js';
import { worded } from '../support/worded.js';

const [SAFE, UNKNOWN, RISKY] = ['www.jio.com/', 'bit.ly/a1', 'sbi-pan-link.top/'].map((link) =>
  judgeLink(`https://${link}`),
);

test('every code takes away Safe, lowers nothing, and is worded in every language', () => {
  for (const code of EVIDENCE_CODES) {
    for (const judgement of [SAFE, UNKNOWN, RISKY]) {
      const raised = worded(withEvidence(judgement, { findings: [code], brand: 'paytm' }));
      assert.ok(raised.phishingScore >= judgement.phishingScore, code);
      assert.notEqual(verdictFor(raised.phishingScore), 'safe', code);
      assert.ok(raised.signals.includes(code) && !raised.signals.includes('official-site'), code);
    }
  }
});

test('no evidence, or none that this release knows, changes nothing', () => {
  for (const evidence of [
    undefined,
    { findings: [] },
    { findings: ['next-release', 'constructor'] },
    { findings: ['link-not-brands'], brand: 'no-such-brand' },
  ]) {
    assert.equal(withEvidence(SAFE, evidence), SAFE);
  }
});

test('the reason gives the tactic, the brand and its real address', () => {
  const evidence = { findings: ['kyc-demand', 'link-not-brands'], brand: 'paytm' };
  const { reasonKey, reasonValues } = withEvidence(UNKNOWN, evidence);
  assert.match(reasonText(reasonKey, reasonValues, 'en'), /your KYC.*name Paytm.*paytm\.com/);
});

test('a reason that tells more is kept, and the judgement itself is untouched', () => {
  const before = structuredClone(RISKY);
  assert.equal(withEvidence(RISKY, { findings: ['lure-to-chat'] }).reasonKey, RISKY.reasonKey);
  assert.equal(withEvidence(UNKNOWN, { findings: ['unclear-link'] }).reasonKey, UNKNOWN.reasonKey);
  assert.deepEqual(RISKY, before);
});
