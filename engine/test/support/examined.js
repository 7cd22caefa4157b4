import { examine } from '../../examine.js';
import { judgeEmail } from '../../judge-email.js';
import { judgeLink } from '../../judge-link.js';
import { warningText } from '../../message/warning.js';
import { withEvidence } from '../../signals/evidence.js';
import { verdictFor } from '../../verdict.js';

/** What the app would say offline. `outcome` is the verdict, the warning's kind or the error. */
export function examined(text, entry = 'share') {
  const found = examine(text, entry);
  const { type, target, evidence, warning, error } = found;
  if (warning) return { ...found, outcome: warning.kind, said: warningText(warning, 'en') };
  if (error) return { ...found, outcome: error };
  const judgement = withEvidence((type === 'url' ? judgeLink : judgeEmail)(target), evidence);
  return { ...found, judgement, outcome: verdictFor(judgement.phishingScore) };
}
