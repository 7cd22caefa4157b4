import { existsSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { errorText, reasonText, verdictFor, warningText } from '../../engine/index.js';
import { examine, withEvidence } from '../../engine/judge.js';
import { createAnalyser } from '../analysis/analyser.js';
import { hasDatabase } from '../database/location.js';
import { EXIT_CODES, UsageError } from './exit-codes.js';
import { formatForPeople, formatJson, formatTally, outcomeOf } from './format-result.js';
import { createProgress } from './progress.js';
import { LONGEST_LINE, readLines } from './read-lines.js';
import { printable } from './terminal.js';

const CHECKS_AT_ONCE = 8;
// As many lines as this arrive together only from a file or another program.
const LONG_BATCH = 300;

async function checkOne(input, analyser, { as, language }) {
  const { error, warning, type, target, evidence } =
    input.length > LONGEST_LINE ? { error: 'too-long' } : examine(input, as);
  if (warning)
    return { input, error, message: warningText(warning, language), warning: warning.kind };
  if (error) return { input, error, message: errorText(error, language) };
  const judgement = withEvidence(await analyser.analyse({ type, target, evidence }), evidence);
  const { phishingScore, reasonKey, reasonValues, signals, finalUrl, modelVersion } = judgement;
  const verdict = verdictFor(phishingScore);
  const reason = reasonText(reasonKey, reasonValues, language);
  return { input, type, target, verdict, phishingScore, reason, signals, finalUrl, modelVersion };
}

const newTally = () => ({ risky: 0, unknown: 0, safe: 0, unchecked: 0 });

/** Resolves to the `text` to print for these inputs, and a `tally` of their outcomes. */
async function checkBatch(inputs, analyser, options) {
  const format = options.json ? formatJson : formatForPeople;
  const tally = newTally();
  let text = '';
  for (const input of inputs) {
    const result = await checkOne(input, analyser, options);
    tally[outcomeOf(result)] += 1;
    text += format(result, options);
  }
  return { text, tally };
}

/** What a helper thread does with a batch. */
export const checkOffline = (inputs, options) =>
  checkBatch(inputs, createAnalyser({ offline: true }), options);

/** Prints each result in the order of the inputs, and resolves to a count of each outcome. */
async function checkAll(batches, analyser, options) {
  const total = newTally();
  const progress = createProgress(() => formatTally(total, options.language));
  const mayShare = !options.hasBlocklist && availableParallelism() > 2;
  let helper;

  async function checkHereOrShare(inputs) {
    if (mayShare && inputs.length >= LONG_BATCH) {
      helper ??= import('./helper.js').then(({ startHelper }) => startHelper(options));
    }
    return (await helper)?.take(inputs) ?? checkBatch(inputs, analyser, options);
  }

  async function* print(results) {
    for await (const { text, tally } of results) {
      for (const outcome in tally) total[outcome] += tally[outcome];
      progress.update();
      yield text;
    }
  }

  // Offline, writing a line costs as much as checking it, so a whole batch is written at once.
  const source = Readable.from(batches, { highWaterMark: 1 });
  const atOnce = { concurrency: CHECKS_AT_ONCE };
  const results = options.offline
    ? source.map(checkHereOrShare, atOnce)
    : source.flatMap((inputs) => inputs).map((one) => checkBatch([one], analyser, options), atOnce);
  try {
    await pipeline(results, print, process.stdout, { end: false });
  } finally {
    progress.clear();
    await (await helper)?.stop();
  }
  return total;
}

/** An argument is never read as a file, which people who have a list expect it to be. */
function explainFiles(args) {
  for (const name of args) {
    const isNamedAsList = /^[^:@\s]+\.(?:txt|csv|tsv|log|lst|list)$/i.test(name);
    const isFile = existsSync(name) && statSync(name).isFile();
    const advice = `To check each line of the file ${name}, run: url-safety-checker check < ${name}`;
    if (isFile && isNamedAsList) throw new UsageError(advice);
    // It may be meant as a link all the same: a site's page is often saved under the site's name.
    if (isFile || (isNamedAsList && !name.includes('/'))) console.error(printable(advice));
  }
}

function report(tally, { json, language }) {
  const outcomes = Object.keys(tally).filter((outcome) => tally[outcome] > 0);
  if (outcomes.length === 0) throw new UsageError('Give a link or an email address to check.');
  if (json) return;
  const total = outcomes.reduce((sum, outcome) => sum + tally[outcome], 0);
  if (total > 1) console.error(formatTally(tally, language));
  process.exitCode = Math.max(...outcomes.map((outcome) => EXIT_CODES[outcome]));
}

export default async function check({ args, options, settings }) {
  if (args.length === 0 && process.stdin.isTTY) {
    console.error('Type or paste one link or email address on each line. Ctrl-D ends.');
  }
  explainFiles(args);
  const batches = args.length > 0 ? [args] : readLines(process.stdin);

  async function checkWith(db) {
    const offline = options.offline ?? settings.offline;
    const analyser = createAnalyser({ db, offline, domainAge: settings.domainAge });
    try {
      report(
        await checkAll(batches, analyser, {
          ...options,
          offline,
          hasBlocklist: Boolean(db),
          hasColors: process.stdout.hasColors?.(),
        }),
        options,
      );
    } catch (error) {
      // The reader, such as `head`, has seen enough. The rest is unchecked, so this is no success.
      if (error.code !== 'EPIPE') throw error;
      process.exitCode = EXIT_CODES.unchecked;
    } finally {
      await analyser.close();
    }
  }

  // A database is opened only for its blocklist, so none is created.
  if (!hasDatabase(settings)) return checkWith(undefined);
  const { withDatabase } = await import('./with-database.js');
  return withDatabase(settings, checkWith);
}
