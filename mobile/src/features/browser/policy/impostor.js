import { brandOwning, brandsNamedIn } from '@engine/judge';

import { locate } from './place';

const SEPARATOR = /\s[-–—]\s|[|:·•»]/;
// "Sign in with Google" and "Powered by Razorpay" name a service that the site uses.
const BORROWED_SERVICE = /\b(?:with|using|via|through|by)\b.*/i;
const ARTICLE = /^\s*(?:how|why|what|when|best|top)\b/i;
const LURE =
  /\b(?:log ?[io]n|sign ?in|verif|kyc|account|bank|update|secur|pay|refund|reward|claim|confirm)/i;
const WORDS_IN_A_NAME = 4;
const WORDS_IN_A_LURE = 10;

/** A page that is about a brand names it in a sentence; one that poses as it uses few words. */
function speaksAsOwner(phrase) {
  if (ARTICLE.test(phrase)) return false;
  const words = phrase.trim().split(/\s+/).length;
  return words <= (LURE.test(phrase) ? WORDS_IN_A_LURE : WORDS_IN_A_NAME);
}

/**
 * The brand that a page's title, heading or logo claims to be, unless the page or the frame that
 * made the claim really is that brand's. Null if there is none.
 */
export function brandPosedAs(names, page, frameUrl) {
  const brands = names
    .flatMap((name) => name.split(SEPARATOR))
    .map((phrase) => phrase.replace(BORROWED_SERVICE, ''))
    .filter(speaksAsOwner)
    .flatMap((phrase) => brandsNamedIn(phrase));

  const owners = [page, locate(frameUrl)].map((place) => place && brandOwning(place.address)?.id);
  return brands.some(({ id }) => owners.includes(id)) ? null : (brands[0] ?? null);
}
