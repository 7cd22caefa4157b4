import assert from 'node:assert/strict';

import * as english from '../../messages/locales/en.js';

/** Passes a judgement through, having checked that its reason and signals can be put into words. */
export function worded(judgement) {
  const { reasonKey, reasonValues, signals } = judgement;
  for (const [, name] of english.reasons[reasonKey].matchAll(/%\{(\w+)\}/g)) {
    assert.ok(reasonValues[name], `${reasonKey} lacks ${name}`);
  }
  for (const code of signals) assert.ok(english.signals[code], `${code} has no name`);
  return judgement;
}
