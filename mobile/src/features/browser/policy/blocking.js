const MOST_NOTICES = 3;
const MOST_DECLINED_PROMPTS = 3;

/** Counts an attempt for the receipt and explains it. `detail` may carry `handoff` or `prompt`. */
export function block(state, what, detail) {
  const others = state.notices.filter((notice) => notice.what !== what);
  const isShown = others.length < state.notices.length && !detail;
  return {
    blocked: { ...state.blocked, [what]: (state.blocked[what] ?? 0) + 1 },
    notices: isShown ? state.notices : [...others, { what, ...detail }].slice(-MOST_NOTICES),
  };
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

export const subjectOf = (prompt) => prompt.handoff?.kind ?? prompt.kind;
