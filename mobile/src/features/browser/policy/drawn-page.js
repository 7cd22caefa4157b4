import { judgePage } from '@engine/judge';

import { pageJudged } from './findings';
import { locate } from './place';

// A page with less text than this is only a wrapper for its frame.
const FEWEST_OWN_CHARACTERS = 200;

/**
 * Has the engine judge a summary, under the address that the platform gives for its sender. A kit
 * can hide in a frame that fills an empty page, but a shop frames a bank's page too, and so does
 * any advert. So a frame's finding counts only against a page with nothing of its own to say.
 */
export function pageDrawn(state, { summary, senderUrl, isFramed }) {
  const sender = locate(senderUrl);
  const isForeign = sender !== null && sender.origin !== state.page.origin;
  const judgement = judgePage((isForeign ? sender : state.page).href, summary);

  // The two summaries come in either order.
  const isOfFrame = isForeign || Boolean(isFramed);
  const page = isOfFrame
    ? { ...state.page, foundInFrame: judgement ?? state.page.foundInFrame }
    : { ...state.page, isWrapper: summary.textLength < FEWEST_OWN_CHARACTERS };
  const [worst] = [!isOfFrame && judgement, page.isWrapper && page.foundInFrame]
    .filter(Boolean)
    .sort((one, other) => other.phishingScore - one.phishingScore);
  return { page, ...(worst && pageJudged({ ...state, page }, worst)) };
}
