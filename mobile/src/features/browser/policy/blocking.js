const MOST_NOTICES = 3;
const MOST_DECLINED_PROMPTS = 3;

/**
 * Counts an attempt for the receipt and explains it. `detail` may carry the `handoff` that was
 * refused, a `prompt` to review, the page's own `words`, or the `place` of a file.
 */
export function block(state, what, detail) {
  const others = state.notices.filter((notice) => notice.what !== what);
  const isShown = others.length < state.notices.length && !detail;
  return {
    blocked: { ...state.blocked, [what]: (state.blocked[what] ?? 0) + 1 },
    notices: isShown ? state.notices : [...others, { what, ...detail }].slice(-MOST_NOTICES),
  };
}

// These have no notice of their own.
const OTHER_APPS = ['chat', 'map', 'store', 'signIn'];

/** What a prompt or a hand-off is called in a notice and on the receipt. */
export function subjectOf({ kind, handoff }) {
  const subject = handoff?.kind ?? kind;
  return OTHER_APPS.includes(subject) ? 'app' : subject;
}

/**
 * Asks the person. A page cannot swap a question that is already up, and one that keeps asking is
 * reduced to a notice, so that it cannot trap them behind prompts.
 */
export function interrupt(state, prompt) {
  if (state.prompt) return {};
  const declines = state.declined.filter((siteId) => siteId === state.page?.siteId).length;
  if (declines < MOST_DECLINED_PROMPTS) return { prompt };
  return block(state, subjectOf(prompt), { prompt });
}
