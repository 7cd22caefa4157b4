// The page model as a signal: it weighs the page together with its address, and names what it saw.

import { sellsWares } from '../facts/brand-claim.js';
import { TENANCY } from '../facts/shared-hosts.js';
import { measurePage } from '../page/measure-page.js';
import {
  createPageScorer,
  jointScore,
  NEUTRAL_SCORE,
  TYPICAL_SAFE_SCORE,
} from '../page/page-scorer.js';
import trained from '../page/weights.generated.js';
import { RISKY_FROM, UNKNOWN_FROM } from '../verdict.js';
import { brandValues, finding } from './findings.js';
import { brandFormCode, onPage } from './page.js';

// Below every rule's floor, since a rule's reason tells more.
const MOST_FOR_A_DOUBT = 54;
// Forms, files and chats are shown in the host's own page, whoever is behind them.
const DRAWN_BY_THE_HOST = new Set([TENANCY.everyday, TENANCY.chat]);

// Made on first use, so that checking an address alone does not pay for it.
let marginFor;

/** The most telling thing on a page that the model calls a scam. Its look alone comes last. */
function whatWasSeen(seen, { traits }) {
  const { claim, brandsInTitle, lures, asksFor } = seen;
  const brand = claim?.brand ?? (traits.brandOpensTitle ? brandsInTitle[0] : undefined);
  if (brand) return { code: brandFormCode(seen) ?? 'poses-as-brand', brand };
  const [code] = [
    ['wallet-bait', lures.has('wallet')],
    ['file-bait', lures.has('sharedFile')],
    ['prize-bait', lures.has('prize')],
    ['pressing-page', lures.has('threat') || lures.has('verify')],
    ['disguised-words', traits.isDisguised],
    ['kit-form', asksFor.size > 0],
    ['scam-page', true],
  ].find(([, isSeen]) => isSeen);
  return { code };
}

/** An ordinary page under the site's own name settles a slight doubt that no rule has raised. */
const settlesDoubt = ({ isAtHome }, { judgement, isLast }) =>
  isLast &&
  isAtHome &&
  judgement.reasonKey === 'unclear' &&
  judgement.phishingScore < NEUTRAL_SCORE;

/** A shop that sells a brand's vouchers has that name in its title and address, and a sign-in box. */
const isShopsPage = ({ page, claim, asksFor }) =>
  !claim && sellsWares(page) && [...asksFor].every((kind) => kind === 'password');

function isForTheModel(seen, { site }) {
  const { isBrandsOwn, isPlanted } = seen;
  if (isBrandsOwn || isShopsPage(seen) || DRAWN_BY_THE_HOST.has(site.tenant?.kind)) return false;
  // A familiar name says nothing of a page that somebody has slipped into the site's folders.
  return !site.isFamiliar || (isPlanted && site.brand === null);
}

export const pageModel = onPage((seen, stop) => {
  const measures = isForTheModel(seen, stop) ? measurePage(seen) : null;
  if (measures === null) return null;

  const { site, name, judgement } = stop;
  marginFor ??= createPageScorer(trained);
  const margin = marginFor(measures);
  const addressScore = site.isFamiliar ? NEUTRAL_SCORE : judgement.phishingScore;
  const scoreAt = (addressScore) =>
    jointScore({ margin, addressScore, isAtHome: seen.isAtHome }, trained.calibration);
  const score = scoreAt(addressScore);
  if (margin < trained.calibration.ordinaryBelow && settlesDoubt(seen, stop)) {
    return { signal: 'ordinary-page', floor: 0, modelCeiling: Math.min(score, UNKNOWN_FROM - 1) };
  }
  // Short honest pages look like short scams, so looks count only beside a hook.
  if (!measures.hasHook || score < UNKNOWN_FROM || score <= judgement.phishingScore) return null;
  if (score >= RISKY_FROM) {
    const { code, brand } = whatWasSeen(seen, measures);
    return finding(code, score, { site: name, ...(brand && brandValues(brand)) }, { brand });
  }
  // An article with a sign-in box is an everyday thing.
  if (site.isFamiliar || !seen.isShort) return null;
  // Doubt that comes from the address alone is the address's to explain.
  if (scoreAt(TYPICAL_SAFE_SCORE) < UNKNOWN_FROM) return null;
  return finding('doubtful-page', Math.min(score, MOST_FOR_A_DOUBT), { site: name });
});
