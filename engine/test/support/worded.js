import assert from 'node:assert/strict';

import { LANGUAGES, reasonText, templateOf } from '../../wording.js';

/** Passes a judgement through, having checked that every language has words for all of it. */
export function worded(judgement) {
  const { reasonKey, reasonValues, signals } = judgement;
  for (const language of LANGUAGES) {
    assert.ok(reasonText(reasonKey, reasonValues, language), `${reasonKey} cannot be worded`);
    for (const code of signals) {
      assert.ok(templateOf('signals', code, language), `${code} has no name`);
    }
  }
  return judgement;
}
