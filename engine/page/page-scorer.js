// The page model: a linear model of words and traits, averaged with boosted trees over the traits.

import { marginOf } from '../model/forest.js';
import { scoreFor } from '../model/scorer.js';

/** The score of an address that says nothing either way. */
export const NEUTRAL_SCORE = 40;
export const TYPICAL_SAFE_SCORE = 20;
/** Margins are log-odds in this unit, as the link model's are. */
export const MARGIN_UNIT = 256;

const LINEAR_SHARE = 0.65;
const WORDS_AT_FULL_WEIGHT = 20;
const TRAIT_VALUE = 1.5;
// These have many steps, each of which should count for less.
const SIZE_TRAIT = /Length|inks|Hosts/;
const SIZE_VALUE = 0.6;
const BIAS_VALUE = 5;
// Kits are planted on honest sites, so an innocent address says less than a suspect one.
const INNOCENCE_SHARE = 0.5;

/** Calls `visit(name, value)` for each input of the linear model. */
export function eachInput({ traits, terms }, visit) {
  // Otherwise a long page would outweigh a short one by its number of words alone.
  const wordValue = Math.min(1, (WORDS_AT_FULL_WEIGHT / terms.size) ** 0.25);
  for (const term of terms) visit(term, term.includes(':') ? 1 : wordValue);
  for (const [trait, steps] of Object.entries(traits)) {
    const value = SIZE_TRAIT.test(trait) ? SIZE_VALUE : TRAIT_VALUE;
    for (let step = 1; step <= steps; step += 1) visit(`${trait}>${step}`, value);
  }
  visit('>', BIAS_VALUE);
}

export const treeInputsOf = ({ traits }) => Object.values(traits).map(Number);

/** Makes the function from a page's measures to its margin: higher is more like a scam. */
export function createPageScorer({ names, weights, forest }) {
  const weightOf = new Map(names.split(' ').map((name, at) => [name, weights[at]]));
  return (measures) => {
    let linear = 0;
    eachInput(measures, (name, value) => (linear += value * (weightOf.get(name) ?? 0)));
    return LINEAR_SHARE * linear + (1 - LINEAR_SHARE) * marginOf(forest, treeInputsOf(measures));
  };
}

/** The page's margin and the address's score as one margin. */
export function jointMargin({ margin, addressScore, isAtHome }, { perPoint, homeCredit }) {
  const points = addressScore - NEUTRAL_SCORE;
  const fromAddress = perPoint * points * (points < 0 ? INNOCENCE_SHARE : 1);
  return margin + fromAddress - (isAtHome ? homeCredit : 0);
}

export const jointScore = (evidence, calibration) =>
  scoreFor(jointMargin(evidence, calibration), calibration);
