import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPageScorer, jointScore, NEUTRAL_SCORE } from '../../engine/page/page-scorer.js';
import { verdictFor } from '../../engine/verdict.js';
import { exampleOf } from '../pages/examples.js';
import { trainPageModel } from '../pages/train-page-model.js';
import { createRandom } from '../random.js';

const random = createRandom(2);
const word = () =>
  Array.from({ length: 4 }, () => random.pick('ka ve ri ma lu no pa'.split(' '))).join('');
const capture = (label, line) =>
  exampleOf({
    label,
    url: `https://${word()}.org/`,
    html: `<title>${word()}</title><p>${line} ${word()}</p><input type=password>`,
  });
const scam = () => capture(1, 'Mailbox quota exceeded, revalidate immediately');
const honest = () => capture(0, 'Borrowers renew library books here');

test('training gives a calibrated page model, which learns from the words', () => {
  const captures = Array.from({ length: 60 }).flatMap(() => [scam(), honest()]);
  const model = trainPageModel(captures);
  const marginFor = createPageScorer(model);
  const verdictOf = ({ measures }) =>
    verdictFor(
      jointScore({ margin: marginFor(measures), addressScore: NEUTRAL_SCORE }, model.calibration),
    );
  assert.equal(verdictOf(scam()), 'risky');
  assert.ok(marginFor(honest().measures) < model.calibration.ordinaryBelow);
});
