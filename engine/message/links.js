// The links of one message or picture, set against each other.

import { parseAddress } from '../address/parse-address.js';
import { imitationIn, USE } from '../brands/imitation.js';
import { CERTAINTY } from '../input/bare-name.js';
import { readLink } from '../input/read-link.js';
import { judgeLink } from '../judge-link.js';
import { siteOf } from '../sites/site-of.js';
import { verdictFor } from '../verdict.js';

export const DANGER = { familiar: 0, unfamiliar: 1, unknown: 2, risky: 3 };

/** "SbiKyc.Click" is a link after all, while "SBI.Call" and "online.Click" lack a space. */
function imitatesBrand(name) {
  const stem = name.slice(0, name.lastIndexOf('.')).toLowerCase();
  return !stem.includes('.') && imitationIn(stem)?.use > USE.mention;
}

/** A link as `readLink` gives it, with the `address` and `site` that it leads to and its `danger`. */
export function weighLink(input) {
  const { phishingScore, finalUrl } = judgeLink(input.target);
  const address = parseAddress(finalUrl);
  const site = siteOf(address);
  const ofSafe = site.isFamiliar ? DANGER.familiar : DANGER.unfamiliar;
  return { input, address, site, danger: DANGER[verdictFor(phishingScore)] ?? ofSafe };
}

/**
 * What `findLinks` found, once each and weighed: the most dangerous first, and otherwise the
 * surest and the earliest. `hasUnread` if one of them could not be read.
 */
export function weighLinks(found) {
  const byTarget = new Map();
  let hasUnread = false;
  for (const { link, certainty, isUnclear } of found) {
    if (certainty === CERTAINTY.guess && !imitatesBrand(link)) continue;
    const input = readLink(link);
    hasUnread ||= input.error !== undefined && certainty === CERTAINTY.certain;
    if (input.error) continue;
    const weighed = byTarget.get(input.target) ?? { ...weighLink(input), at: byTarget.size };
    byTarget.set(input.target, {
      ...weighed,
      certainty: Math.max(certainty, weighed.certainty ?? 0),
      isUnclear: isUnclear || weighed.isUnclear,
    });
  }
  const links = [...byTarget.values()].sort(
    (one, other) =>
      other.danger - one.danger || other.certainty - one.certainty || one.at - other.at,
  );
  return { links, hasUnread };
}
