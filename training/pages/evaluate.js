import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { parseAddress } from '../../engine/address/parse-address.js';
import { judgeJourney } from '../../engine/judge-journey.js';
import { judgeLink } from '../../engine/judge-link.js';
import { judgePage } from '../../engine/judge-page.js';
import { seenAt } from '../../engine/page/observe.js';
import { createPageScorer, jointScore } from '../../engine/page/page-scorer.js';
import { findingsOf, weigh } from '../../engine/signals/findings.js';
import { PAGE_RULES } from '../../engine/signals/registry.js';
import { verdictFor } from '../../engine/verdict.js';
import { readReply } from '../../server/analysis/page/read-reply.js';
import { printFigures } from '../figures.js';
import { exampleOf, NEUTRAL_HREF, readCaptures } from './examples.js';
import { trainPageModel } from './train-page-model.js';

const LEAST_CAUGHT = { phishbot: 55, 'phishtank-2024-07': 45 };
const HEADERS = { 'content-type': 'text/html; charset=utf-8' };

function figure(label, rows, isHit, { atLeast, atMost } = {}) {
  const hits = rows.filter(isHit).length;
  const percent = (100 * hits) / rows.length;
  const isMet = !(percent < atLeast || percent > atMost);
  const limit = atMost === undefined ? `at least ${atLeast ?? 0}%` : `at most ${atMost}%`;
  return { label, hits, total: rows.length, percent, isMet, limit };
}

/** What the server makes of this reply at this address, short of following where it leads. */
function served(html, href) {
  const reply = { status: 200, headers: HEADERS, body: Buffer.from(html) };
  const { evidence } = readReply(reply, parseAddress(href));
  const { phishingScore } = judgeJourney({ hops: [{ href, ...evidence }], ending: 'arrived' });
  return verdictFor(phishingScore);
}

function judged(capture) {
  const example = exampleOf(capture);
  const own = capture.url && parseAddress(capture.url)?.href;
  const drawn = judgePage(own || NEUTRAL_HREF, example.stop.page);
  return {
    ...example,
    neutral: served(capture.html, NEUTRAL_HREF),
    own: own && served(capture.html, own),
    isAccused: drawn !== null && (drawn.verdict === 'risky' || drawn.brand !== null),
    isSignIn: seenAt(example.stop).asksFor.has('password'),
  };
}

const isRisky = ({ neutral }) => neutral === 'risky';
const isRiskyAddress = ({ url }) => verdictFor(judgeLink(url).phishingScore) === 'risky';
const sourcesOf = (rows) => [...new Set(rows.map(({ source }) => source))];
const from = (source, rows) => rows.filter((row) => row.source === source);

function printLeftOut(folder, phishing, honest) {
  const examples = readCaptures(folder, 'train').map(exampleOf);
  const figures = sourcesOf(phishing).flatMap((source) => {
    const model = trainPageModel(
      examples.filter((row) => row.label === 0 || row.source !== source),
    );
    const marginFor = createPageScorer(model);
    const isCaught = ({ stop, measures }) => {
      const addressScore = stop.judgement.phishingScore;
      const score = measures?.hasHook
        ? jointScore({ margin: marginFor(measures), addressScore }, model.calibration)
        : addressScore;
      return weigh(findingsOf(PAGE_RULES, stop), score).verdict === 'risky';
    };
    return [
      figure(`${source}: its phishing Risky`, from(source, phishing), isCaught),
      figure('  and honest pages Risky', honest, isCaught),
    ];
  });
  printFigures('On a neutral address, with one phishing source left out of training', figures);
}

/** Prints how the engine does on pages/dev, and gives the figures that have limits. */
export function evaluatePages(folder) {
  if (!existsSync(join(folder, 'pages'))) return [];
  const rows = readCaptures(folder, 'dev').map(judged);
  const [honest, phishing] = [0, 1].map((label) => rows.filter((row) => row.label === label));
  const [placed, placedScams] = [honest, phishing].map((some) => some.filter(({ own }) => own));
  const signIns = honest.filter(({ isSignIn }) => isSignIn);
  const required = [
    ...sourcesOf(phishing).map((source) =>
      figure(`Phishing Risky, neutral: ${source}`, from(source, phishing), isRisky, {
        atLeast: LEAST_CAUGHT[source],
      }),
    ),
    figure('Honest Risky, neutral', honest, isRisky, { atMost: 0.7 }),
    figure('Honest sign-in pages Risky, neutral', signIns, isRisky, { atMost: 2 }),
    figure('Honest Safe at their own address', placed, ({ own }) => own === 'safe', {
      atLeast: 84,
    }),
    figure('Honest called impostors or locked', honest, (row) => row.isAccused, { atMost: 0.5 }),
  ];
  printFigures(`Pages of dev/. The neutral address is ${NEUTRAL_HREF}`, required, {
    withLimits: true,
  });
  const unclaimed = honest.filter(({ isCopy }) => !isCopy);
  printFigures('Without limits', [
    figure("Honest Risky, neutral, but brands' own pages", unclaimed, isRisky),
    figure('Honest Risky at their own address', placed, ({ own }) => own === 'risky'),
    figure('  by the address alone', placed, isRiskyAddress),
    figure('Phishing Risky at its own address', placedScams, ({ own }) => own === 'risky'),
    figure('  by the address alone', placedScams, isRiskyAddress),
    figure('Phishing Safe at its own address', placedScams, ({ own }) => own === 'safe'),
  ]);
  printLeftOut(folder, phishing, honest);
  return required;
}
