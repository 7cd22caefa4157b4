import { createHash } from 'node:crypto';
import { parseAddress } from '../../engine/address/parse-address.js';
import { seenAt } from '../../engine/page/observe.js';
import {
  createPageScorer,
  eachInput,
  jointMargin,
  MARGIN_UNIT,
  treeInputsOf,
  TYPICAL_SAFE_SCORE,
} from '../../engine/page/page-scorer.js';
import { brandForm } from '../../engine/signals/page.js';
import { RISKY_FROM, UNKNOWN_FROM } from '../../engine/verdict.js';
import { createRandom } from '../random.js';
import { trainForest } from '../train-forest.js';
import { exampleOf, stopAt } from './examples.js';
import { plainPages } from './plain-pages.js';

const FOLDS = 5;
const PLAIN_PAGES = 800;
const WEIGHTS = { phishing: 2, honest: 1, plain: 0.4, trees: 2, crowding: 0.35 };
const LINEAR = { ridge: 1, fewestGroups: 6, rounds: 150, rate: 0.04, momentum: 0.8 };
// The shares of held-out honest captures that the model may make Risky on a neutral address, and on
// the addresses that honest pages have; and that it may take from Safe to Unknown.
const ALARMS = { neutral: 0.0025, anywhere: 0.001, doubted: 0.005 };
// The share of the model-written short pages that it may take from Safe to Unknown.
const PLAIN_DOUBTED = 0.01;
// The share of held-out scam pages that may pass for ordinary ones.
const SCAMS_PASSED = 0.01;
const PER_POINT_CHOICES = Array.from({ length: 32 }, (_, at) => 32 - at);

/** Only inputs that several sites or campaigns share, so that no one of them is learnt by heart. */
function sharedInputs(examples) {
  const groupsByName = new Map();
  for (const { measures, group } of examples) {
    eachInput(measures, (name) => {
      if (!groupsByName.has(name)) groupsByName.set(name, new Set());
      groupsByName.get(name).add(group);
    });
  }
  return [...groupsByName.keys()].filter(
    (name) => groupsByName.get(name).size >= LINEAR.fewestGroups,
  );
}

/** Logistic regression with a ridge, by full-batch AdaGrad with momentum. */
function trainLinear(examples) {
  const names = sharedInputs(examples);
  const placeOf = new Map(names.map((name, at) => [name, at]));
  const rows = examples.map(({ measures, label, weight }) => {
    const [places, values] = [[], []];
    eachInput(measures, (name, value) => {
      if (!placeOf.has(name)) return;
      places.push(placeOf.get(name));
      values.push(value);
    });
    return { places: Int32Array.from(places), values: Float64Array.from(values), label, weight };
  });
  const [weights, speeds, squares] = [0, 0, 0].map(() => new Float64Array(names.length));
  for (let round = 0; round < LINEAR.rounds; round++) {
    const slopes = weights.map((weight) => LINEAR.ridge * weight);
    for (const { places, values, label, weight } of rows) {
      let margin = 0;
      for (let at = 0; at < places.length; at++) margin += weights[places[at]] * values[at];
      const error = weight * (1 / (1 + Math.exp(-margin)) - label);
      for (let at = 0; at < places.length; at++) slopes[places[at]] += error * values[at];
    }
    slopes.forEach((slope, at) => {
      squares[at] += slope * slope;
      speeds[at] = LINEAR.momentum * speeds[at] + slope / Math.sqrt(squares[at] + 1);
      weights[at] -= LINEAR.rate * speeds[at];
    });
  }
  const kept = names
    .map((name, at) => [name, Math.round(weights[at] * MARGIN_UNIT)])
    .filter(([, weight]) => weight !== 0)
    .sort(([one], [other]) => (one < other ? -1 : 1));
  return { names: kept.map(([name]) => name).join(' '), weights: kept.map(([, weight]) => weight) };
}

/** A campaign of a hundred pages counts for more than one page, but not for a hundred. */
function weighted(examples) {
  const sizes = new Map();
  const keyOf = ({ label, group }) => `${label} ${group}`;
  for (const each of examples) sizes.set(keyOf(each), (sizes.get(keyOf(each)) ?? 0) + 1);
  return examples.map((each) => {
    const whole = each.label === 1 ? WEIGHTS.phishing : WEIGHTS.honest;
    const weight = each.isPlain
      ? WEIGHTS.plain
      : whole / sizes.get(keyOf(each)) ** WEIGHTS.crowding;
    return { ...each, weight };
  });
}

function fit(examples) {
  const all = weighted(examples);
  const forTrees = ({ measures, label, weight }) => ({
    inputs: treeInputsOf(measures),
    label,
    weight: WEIGHTS.trees * weight,
  });
  return { ...trainLinear(all), forest: trainForest(all.map(forTrees)) };
}

const foldOf = ({ group }) => createHash('sha256').update(group).digest()[0] % FOLDS;

/** Each example with the margin of a model that saw nothing of its group. */
function heldOut(examples) {
  return Array.from({ length: FOLDS }).flatMap((_, fold) => {
    const marginFor = createPageScorer(fit(examples.filter((each) => foldOf(each) !== fold)));
    return examples
      .filter((each) => foldOf(each) === fold)
      .map((each) => ({ ...each, margin: marginFor(each.measures) }));
  });
}

/** The least value that at most `allowed` of these reach. */
const cutAbove = (values, allowed) =>
  Math.floor([...values].sort((a, b) => b - a)[Math.floor(allowed)]) + 1;

function atOwnAddress({ url, stop: { page }, label, margin, measures: { hasHook } }) {
  const stop = stopAt(url, page);
  const { isFamiliar } = stop.site;
  const addressScore = stop.judgement.phishingScore;
  return { label, margin, hasHook, addressScore, isFamiliar, isAtHome: seenAt(stop).isAtHome };
}

/** Half of the log-odds that a site's own name gives, since the address has had its say on that. */
function homeCreditOf(placed) {
  const shareAtHome = (label) => {
    const rows = placed.filter((each) => each.label === label && !each.isFamiliar);
    return (rows.filter(({ isAtHome }) => isAtHome).length + 1) / (rows.length + 2);
  };
  const hasScams = placed.some(({ label }) => label === 1);
  return hasScams ? Math.round((MARGIN_UNIT / 2) * Math.log(shareAtHome(0) / shareAtHome(1))) : 0;
}

const isRaisableBelow =
  (limit) =>
  ({ hasHook, isFamiliar, addressScore }) =>
    hasHook && !isFamiliar && addressScore < limit;

/** The most that a point of the address's score can count for, within the share of false alarms. */
function perPointFor(honest, { homeCredit, riskyFrom }) {
  const raisable = honest.filter(isRaisableBelow(RISKY_FROM));
  // Too few honest pages have a doubtful address, so each is tried on the addresses of the others.
  function alarmsAt(perPoint) {
    let pairs = 0;
    for (const { margin, isAtHome } of raisable) {
      for (const { addressScore } of raisable) {
        const joint = jointMargin({ margin, isAtHome, addressScore }, { perPoint, homeCredit });
        if (joint >= riskyFrom) pairs += 1;
      }
    }
    return pairs / raisable.length / honest.length;
  }
  return PER_POINT_CHOICES.find((perPoint) => alarmsAt(perPoint) <= ALARMS.anywhere) ?? 0;
}

function calibrate(rows) {
  const marginsOf = (isWanted) => rows.filter(isWanted).map(({ margin }) => margin);
  const captured = rows.filter(({ label, isPlain }) => label === 0 && !isPlain);
  const ofHooked = captured.filter(({ measures }) => measures.hasHook).map(({ margin }) => margin);
  const ofScams = marginsOf(({ label }) => label === 1);
  const riskyFrom = cutAbove(ofHooked, ALARMS.neutral * captured.length);
  const ordinaryBelow = cutAbove(ofScams, (1 - SCAMS_PASSED) * ofScams.length);

  const placed = rows.filter(({ url }) => url && parseAddress(url)).map(atOwnAddress);
  const honest = placed.filter(({ label }) => label === 0);
  const homeCredit = homeCreditOf(placed);
  const joining = { homeCredit, perPoint: perPointFor(honest, { homeCredit, riskyFrom }) };

  const safe = honest.filter(isRaisableBelow(UNKNOWN_FROM));
  const plain = marginsOf(({ isPlain, measures }) => isPlain && measures.hasHook).map((margin) => ({
    margin,
    addressScore: TYPICAL_SAFE_SCORE,
  }));
  const cutFor = (some, allowed) =>
    cutAbove(
      some.map((each) => jointMargin(each, joining)),
      allowed,
    );
  const unknownFrom = Math.max(
    cutFor(safe, ALARMS.doubted * honest.length),
    cutFor(plain, PLAIN_DOUBTED * plain.length),
  );
  return {
    ...joining,
    ordinaryBelow,
    unknownFrom: Math.min(unknownFrom, riskyFrom - 1),
    riskyFrom,
  };
}

/** A rule settles a brand's outright copy that keeps the secrets, whatever the model says. */
const isSettled = ({ isCopy, stop }) => isCopy && brandForm(stop)?.floor >= RISKY_FROM;

/** Fits the page model to examples, and fixes its `calibration` on their held-out margins. */
export function trainPageModel(captures) {
  const plain = plainPages(createRandom(1), PLAIN_PAGES).map((page) =>
    exampleOf({ page, label: 0, isPlain: true }),
  );
  const examples = [...captures, ...plain].filter((each) => each.measures && !isSettled(each));
  return { calibration: calibrate(heldOut(examples)), ...fit(examples) };
}
