import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseAddress } from '../../engine/address/parse-address.js';
import { judgeLink } from '../../engine/judge-link.js';
import { stopOfPage } from '../../engine/judge-page.js';
import { measurePage } from '../../engine/page/measure-page.js';
import { seenAt } from '../../engine/page/observe.js';
import { NEUTRAL_SCORE } from '../../engine/page/page-scorer.js';
import { readPage } from '../../server/analysis/page/read-page.js';
import { readLines } from '../data-folder.js';

/** The captures of `train` or `dev`, as `{ url, label, source, html }`. Label 1 is phishing. */
export function readCaptures(folder, part) {
  const place = join(folder, 'pages', part);
  return readdirSync(place)
    .sort()
    .flatMap((file) => readLines(join(place, file.replace(/\.gz$/, ''))))
    .map((line) => JSON.parse(line));
}

/** An unlisted address of which the link model says nothing either way, and no rule anything. */
function findNeutralAddress() {
  const starts = ['vorlem', 'kestrio', 'dunavo', 'miralt', 'zentova', 'halquin', 'torvexa'];
  const distanceOf = ({ phishingScore }) => Math.abs(phishingScore - NEUTRAL_SCORE);
  return starts
    .flatMap((name) => ['', 'hub', '-co', '24'].map((more) => name + more))
    .flatMap((name) => ['com', 'net', 'in', 'org', 'info'].map((end) => `https://${name}.${end}/`))
    .map((href) => judgeLink(href))
    .filter(({ signals, phishingScore }) => signals.length === 0 && phishingScore >= NEUTRAL_SCORE)
    .sort((a, b) => distanceOf(a) - distanceOf(b))[0].finalUrl;
}

export const NEUTRAL_HREF = findNeutralAddress();

export const stopAt = (href, page) => stopOfPage(parseAddress(href), page);

/** Pages of one site, or of one campaign, must not be split between training and testing. */
function groupOf({ label, url }, { claim, page }) {
  const opening = (page.title || page.text).toLowerCase().split(/\W+/, 2).join(' ');
  return (label === 1 ? claim?.brand.id : url && parseAddress(url)?.domain) || opening;
}

/** A page as the model learns it: on the neutral address, since half of the captures have none. */
export function exampleOf({ html, page = readPage(html).summary, ...row }) {
  const stop = stopAt(NEUTRAL_HREF, page);
  const seen = seenAt(stop);
  // Off its own site, a brand's real page is exactly what a scam would show.
  const isCopy = row.label === 0 && Boolean(seen.claim?.isOutright);
  return { ...row, stop, isCopy, measures: measurePage(seen), group: groupOf(row, seen) };
}
