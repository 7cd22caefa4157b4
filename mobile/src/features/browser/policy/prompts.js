import { block, subjectOf } from './blocking';
import { screen } from './place';
import { findingAgainst, impostorAt } from './standing';
import { freshView, openPlace, reopen } from './view';

// Having accepted a box that we cannot see into, a person is still warned about a password.
const warningId = (siteId, field) => (field === 'unseen' ? `${siteId} unseen` : siteId);

function detailsPrompt(state) {
  const { page, warned } = state;
  const impostor = impostorAt(state, page);
  if (impostor && !state.calledOut.includes(page.siteId)) {
    const { name, domains } = impostor.brand;
    return { kind: 'impostor', site: page.name, brand: name, real: domains[0] };
  }
  const field = page.focusedField;
  if (!field || warned.includes(page.siteId) || warned.includes(warningId(page.siteId, field))) {
    return null;
  }
  return { kind: 'field', field, site: page.name, isRisky: Boolean(findingAgainst(state, page)) };
}

/** Warnings about fields are worked out, not stored, so that another prompt cannot displace one. */
export function currentPrompt(state) {
  if (state.prompt) return state.prompt;
  return state.view?.isLive && state.page ? detailsPrompt(state) : null;
}

const ACCEPTANCES = {
  risky: (state, { place }) => ({
    ...openPlace(state, place, true),
    accepted: [...state.accepted, place.siteId],
  }),
  handoff: (state, { handoff }) => ({ prompt: null, appLink: handoff.url }),
  unlock: (state, { place }) => ({
    ...freshView(state, place, false),
    unlocked: [...state.unlocked, place.siteId],
  }),
  field: ({ warned, page }, { field }) => ({ warned: [...warned, warningId(page.siteId, field)] }),
  impostor: ({ warned, calledOut, page }) => ({
    warned: [...warned, page.siteId],
    calledOut: [...calledOut, page.siteId],
  }),
};

/** The person chose to go on. */
export function accepted(state) {
  const prompt = currentPrompt(state);
  return prompt ? ACCEPTANCES[prompt.kind](state, prompt) : {};
}

function turnedDown(state, prompt) {
  // Deciding against a call or an email is no reason to be shown a receipt.
  const subject = subjectOf(prompt);
  const { blocked } = subject === 'risky' || subject === 'upi' ? block(state, subject) : state;
  const { page, view } = state;
  const mustReload = page && !view.isLive;
  return {
    blocked,
    prompt: null,
    declined: [...state.declined, page?.siteId],
    ...(mustReload && reopen(state, page, view.isLookOnly)),
  };
}

const REFUSALS = {
  risky: turnedDown,
  handoff: turnedDown,
  unlock: () => ({ prompt: null }),
  // Closing the warning is not agreeing to it: the next tap on the field brings it back.
  field: ({ page }) => ({ page: { ...page, focusedField: null }, command: 'runPageScript' }),
  impostor: ({ calledOut, page }) => ({ calledOut: [...calledOut, page.siteId] }),
};

export function declined(state) {
  const prompt = currentPrompt(state);
  return prompt ? REFUSALS[prompt.kind](state, prompt) : {};
}

export function realSiteChosen(state) {
  const prompt = currentPrompt(state);
  if (prompt?.kind !== 'impostor') return {};
  const place = screen(`https://${prompt.real}/`);
  return {
    ...REFUSALS.impostor(state),
    page: { ...state.page, focusedField: null },
    ...openPlace(state, place),
  };
}

export function unlockAsked({ page, view, prompt }) {
  const canUnlock = page && view.isLookOnly && !prompt;
  return canUnlock ? { prompt: { kind: 'unlock', place: page } } : {};
}
