import { program } from 'commander';
import { readInput } from '../engine/input/read-input.js';
import { judgeEmail } from '../engine/judge-email.js';
import { judgeLink } from '../engine/judge-link.js';
import { MODEL_VERSION } from '../engine/model/model.js';
import { verdictFor } from '../engine/verdict.js';
import { readRoleAddresses, readRows } from './data-folder.js';
import { figuresOf, printFigures } from './figures.js';
import { evaluateMessages } from './messages/evaluate.js';
import { evaluatePages } from './pages/evaluate.js';

/** A refused input stays in the count, as neither caught nor cleared. */
function judged(row, entry, judge) {
  const { target } = readInput(row.url, entry);
  if (target === undefined) return { ...row, verdict: 'refused', score: 50 };
  const score = judge(target).phishingScore;
  return { ...row, verdict: verdictFor(score), score };
}

const CLICK_IDS = [
  'fbclid=IwAR2x8Kq0vT5mZ7nB3cR9dL1fH6jP4sW_aem_Yt6Ue2Gi8Oa',
  'gclid=Cj0KCQiA4rK8BhD7ARIsAFe5LXz9&gad_source=1',
  'utm_source=whatsapp&utm_medium=social&utm_campaign=diwali_2026',
];

/** Whether the row's verdict holds when an advert's click id is added to its link. */
function withClickId({ url, verdict }, at) {
  const [link] = url.split('#');
  const tagged = `${link}${link.includes('?') ? '&' : '?'}${CLICK_IDS[at % CLICK_IDS.length]}`;
  const isSame = judged({ url: tagged }, 'link', judgeLink).verdict === verdict;
  return { kind: 'click-id', verdict: isSame ? 'same' : 'changed' };
}

/** The measures that published results use, at the best whole score for each. */
function printTradeOffs(links) {
  const [benign, phishing] = ['benign', 'phishing'].map((kind) => {
    const ofKind = links.filter((row) => row.kind === kind);
    return (cut) => (100 * ofKind.filter(({ score }) => score >= cut).length) / ofKind.length;
  });
  const caughtAt = (alarms) =>
    phishing([...Array(102).keys()].find((cut) => benign(cut) <= alarms));
  console.log('\nWith the cut moved to fit dev/');
  console.log(`  Caught at 0.5% false alarms: ${caughtAt(0.5).toFixed(1)}%`);
  console.log(`  Caught at 0.1% false alarms: ${caughtAt(0.1).toFixed(1)}%`);
  console.log(`  Phishing called Safe when 85% of benign is: ${(100 - caughtAt(15)).toFixed(1)}%`);
}

async function evaluate(folder) {
  const links = readRows(folder, 'dev').map((row) => judged(row, 'link', judgeLink));
  const emails = readRoleAddresses(folder).map((url) =>
    judged({ url, kind: 'email' }, 'email', judgeEmail),
  );
  const rows = [...links, ...emails, ...links.map(withClickId)];
  const figures = figuresOf(rows);
  printFigures(`Model ${MODEL_VERSION} on dev/, address alone`, figures, { withLimits: true });
  console.log(`  Inputs refused: ${rows.filter(({ verdict }) => verdict === 'refused').length}`);
  printTradeOffs(links);
  figures.push(...evaluateMessages(folder), ...evaluatePages(folder));
  if (!figures.every(({ isMet }) => isMet)) process.exitCode = 1;
}

await program
  .description(
    'Prints how the whole engine does on dev/, and fails if a required figure is missed.',
  )
  .argument('<folder>', 'the data folder')
  .action((folder) => evaluate(folder).catch(({ message }) => program.error(message)))
  .parseAsync();
