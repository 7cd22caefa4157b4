import { block, subjectOf } from './blocking';
import { screen } from './place';
import { checkOfPage, findingAt, inheritedRiskOf, riskOf, trustIn } from './trust';
import { freshView, openPlace, reopen } from './view';

/** A warning about a secret is worked out, not stored, so that another prompt cannot displace it. */
export function currentPrompt(state) {
  const { prompt, page, view } = state;
  if (prompt || !view?.isLive || !page?.focusedSecret) return prompt;
  const isRisky = trustIn(state, page) === 'risky';
  return { kind: 'field', field: page.focusedSecret, site: page.name, isRisky };
}

const unfocused = ({ page }) => ({ page: { ...page, focusedSecret: null } });

/** With no page to return to, the screen says where the link went. */
const handedOver = ({ page }) => ({
  prompt: null,
  ...(!page && { failure: { kind: 'handedOver' } }),
});

/** The page may have been found Risky while its question waited. */
function handOff(state, { handoff, from }) {
  if (trustIn(state, from) !== 'risky') return { ...handedOver(state), handoff };
  return { ...block(state, subjectOf(handoff), { handoff }), prompt: null };
}

function unlock(state, { place }) {
  const isInherited = riskOf(state, place) === null;
  const unlocked = [...state.unlocked, { place, isInherited, judgement: state.lockedFor }];
  return { ...freshView(state, place, null), unlocked };
}

const ACCEPTANCES = {
  risky: (state, { place, judgement }) => ({
    ...openPlace(state, place, judgement),
    lookedAt: [...state.lookedAt, place.siteId],
  }),
  handoff: handOff,
  signIn: (state, { place }) => ({ ...openPlace(state, place), signsInHere: true }),
  dialog: (state, { question }, text) => ({
    prompt: null,
    answer: { question, isAccepted: true, text },
  }),
  unlock,
  field: (state, { field }) => ({
    ...unfocused(state),
    allowedSecrets: [...state.allowedSecrets, { siteId: state.page.siteId, kind: field }],
  }),
};

/**
 * The person chose to go on. `text` is their reply to a page's own question. A dialog answers only
 * once it has closed, so it names the prompt that was `shown`: a yes never passes to a newer one.
 */
export function accepted(state, { text, shown }) {
  const prompt = currentPrompt(state);
  const isShown = !shown || shown === prompt || (shown.field && shown.field === prompt?.field);
  return prompt && isShown ? ACCEPTANCES[prompt.kind](state, prompt, text) : {};
}

function turnedDown(state, prompt) {
  const { page, view } = state;
  // Deciding against a call, or a trusted shop's payment, is no reason to be shown a receipt.
  const isWorthTelling = subjectOf(prompt) === 'upi' && !prompt.isTrusted;
  return {
    blocked: (isWorthTelling ? block(state, 'upi') : state).blocked,
    prompt: null,
    declined: [...state.declined, page?.siteId],
    trail: prompt.wasOpen ? state.trail.slice(0, -1) : state.trail,
    ...(page && !view.isLive && reopen(state, page)),
  };
}

const dismissed = () => ({ prompt: null });

const REFUSALS = {
  risky: turnedDown,
  handoff: turnedDown,
  signIn: turnedDown,
  dialog: dismissed,
  unlock: dismissed,
  // Closing the warning is not agreeing to it: the next tap on the field brings it back.
  field: (state) => ({ ...unfocused(state), command: 'runPageScript' }),
};

export function declined(state) {
  const prompt = currentPrompt(state);
  return prompt ? REFUSALS[prompt.kind](state, prompt) : {};
}

/** The person took a sign-in to their usual browser. */
export const signInLeft = (state) => (state.prompt?.kind === 'signIn' ? handedOver(state) : {});

/** The judgement that the warning gives, or else the one behind the page's banner. */
function judgementInView(state) {
  const { prompt, page } = state;
  if (prompt || !page) return prompt?.judgement;
  const judgement = riskOf(state, page) ?? inheritedRiskOf(state, page);
  return judgement ?? findingAt(state, page)?.judgement ?? checkOfPage(state, page);
}

/** The site of the brand that the page borrows, or null. Only a familiar site is ever offered. */
export function realSiteIn(state) {
  const { verdict, reasonValues } = judgementInView(state) ?? {};
  const place =
    verdict !== 'safe' &&
    reasonValues?.realAddress &&
    screen(`https://${reasonValues.realAddress}/`);
  return place?.isFamiliar ? place : null;
}

export function realSiteChosen(state) {
  const place = realSiteIn(state);
  if (!place) return {};
  const trail = state.prompt?.wasOpen ? state.trail.slice(0, -1) : state.trail;
  // A new view, so that the page left behind can neither stop the load nor be reached by Forward.
  return freshView({ ...state, trail }, place, null);
}

export function unlockAsked(state) {
  const { page, view, prompt } = state;
  if (!page || !view.isLookOnly || prompt) return {};
  return { prompt: { kind: 'unlock', place: page, isRisky: riskOf(state, page) !== null } };
}
