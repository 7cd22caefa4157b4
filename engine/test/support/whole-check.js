import { readInput } from '../../input/read-input.js';
import { judgeEmail } from '../../judge-email.js';
import { judgeLink } from '../../judge-link.js';
import { reasonText } from '../../wording.js';

/** Everything that the engine says of one input, from the address alone. */
export function wholeCheck(text) {
  const input = readInput(text);
  if (input.error) return { input };
  const judgement = input.type === 'url' ? judgeLink(input.target) : judgeEmail(input.target);
  return {
    input,
    judgement,
    reason: reasonText(judgement.reasonKey, judgement.reasonValues, 'hi'),
  };
}
