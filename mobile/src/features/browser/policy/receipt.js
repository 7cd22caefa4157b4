import { currentPrompt } from './prompts';
import { findingAt, isUnlocked, riskOf, trustIn } from './trust';

const MOST_WARNINGS = 12;

// What befell one site, mildest first. The receipt tells only the gravest.
const GRAVITY = ['suspect', 'stopped', 'ledHere', 'lookOnly', 'caught', 'unlocked'];

function fateOf(state, page) {
  if (trustIn(state, page) !== 'risky') return findingAt(state, page) ? 'suspect' : null;
  if (!state.view.isLookOnly) return isUnlocked(state, page) ? 'unlocked' : 'caught';
  return riskOf(state, page) ? 'lookOnly' : 'ledHere';
}

function warningsNow(before, state) {
  const prompt = currentPrompt(state);
  // A page that was running until this moment is judged by what is known now.
  const wasCut = before.page && before.view.isLive && !state.page && !before.view.isLookOnly;
  const isCaught = wasCut && !isUnlocked(state, before.page) && riskOf(state, before.page);
  const page = state.view?.isLive && (state.page ?? (state.view.isLookOnly && state.destination));
  return [
    isCaught && { what: 'caught', site: before.page.name },
    page && { what: fateOf(state, page), site: page.name },
    prompt?.kind === 'risky' && { what: 'stopped', site: prompt.place.name },
    prompt?.kind === 'field' && { what: 'secret', site: prompt.site },
  ].filter((warning) => warning?.what);
}

function withWarning(warnings, warning) {
  const isSecret = warning.what === 'secret';
  const old = warnings.find(
    (one) => one.site === warning.site && (one.what === 'secret') === isSecret,
  );
  if (!old) return warnings.length < MOST_WARNINGS ? [...warnings, warning] : warnings;
  const isGraver = GRAVITY.indexOf(warning.what) > GRAVITY.indexOf(old.what);
  return isGraver ? warnings.map((one) => (one === old ? warning : one)) : warnings;
}

/** Notes for the receipt whatever the person is being warned of, whichever rule brought it about. */
export function withWarningsNoted(before, state) {
  const warnings = warningsNow(before, state).reduce(withWarning, state.warnings);
  return warnings === state.warnings ? state : { ...state, warnings };
}
