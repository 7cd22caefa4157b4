// What the browser notices in a page. guards.js says what a row is.
const FEATURE = 'src/features/browser';
const SCRIPT = `${FEATURE}/page-script/injected`;

// prettier-ignore
export const WATCHING_GUARDS = {
  [`${FEATURE}/policy/messages.js`]: [
    ['message rate', 'inbox.count <= MOST_PER_WINDOW', 'true', 'unit messages: limited in rate'],
    ['warning for a flood', "state.page ? secretFocused(state, 'unseen') : {}", '{}', 'unit messages: limited in rate'],
    ['message size', 'data.length <= LONGEST_MESSAGE && ', '', 'unit messages: dropped when oversized'],
    ['known attempts only', ' && ATTEMPTS.includes(what)', '', 'unit messages: dropped when oversized'],
    ['known secrets only', ' && FOCUSED_KINDS.includes(kind)', '', 'unit messages: dropped when oversized'],
    ["the last page's message", 'if (!isAboutPage(state, origin)) return {};', '', 'unit messages: late message'],
    ['hearing of typing', "guard === 'typed'", 'false', 'unit messages: has typed'],
  ],
  [`${FEATURE}/policy/drawn-page.js`]: [
    ['judging the drawn page', '!isOfFrame && judgement', 'null', 'unit messages: is stopped when'],
    ['judging a wrapped frame', 'page.isWrapper && page.foundInFrame', 'null', 'unit messages: reports first'],
    ["not blaming a page for its frame", 'summary.textLength < FEWEST_OWN_CHARACTERS', 'true', 'unit messages: not blamed for a frame with'],
    ["a frame's true sender", 'isForeign || Boolean(isFramed)', 'isFramed', 'unit messages: whatever it claims'],
    ["a frame's own address", '(isForeign ? sender : state.page)', 'state.page', "unit messages: brand's own page"],
  ],
  [`${SCRIPT}/bridge.js`]: [
    ['script: surviving a fault', 'return fallback;', "throw new Error('Unguarded');", 'ios page-script: after getComputedStyle'],
  ],
  [`${SCRIPT}/dom.js`]: [
    ['script: hidden built-ins', 'Reflect.get(Object.getPrototypeOf(node), name, node)', 'node[name]', 'ios page-script: generated pages'],
    ['script: labels drawn by CSS', ' || tidy(styledTextOf(node))', '', 'ios page-script: a label drawn by CSS'],
    ['script: typed text in a label', 'findAll(node, NO_LABEL).length === 0', 'true', 'ios page-script: never holds what was typed'],
  ],
  [`${SCRIPT}/roots.js`]: [
    ['script: open shadow roots', 'asRoot(element.shadowRoot) ?? ', '', 'ios page-script: an open shadow root'],
    ['script: closed shadow roots', "['attachShadow']", '[]', 'ios page-script: a closed shadow root'],
    ['script: own frames', ' ?? asRoot(element.contentDocument)', '', 'ios page-script: a frame of its own'],
  ],
  [`${SCRIPT}/fields.js`]: [
    ['script: masks of CSS', "masking && masking !== 'none'", 'false', 'ios page-script: a mask of CSS'],
    ['script: editable elements', "field.isContentEditable ? styledTextOf(field) : ''", "''", 'ios page-script: an editable element'],
    ['script: a crowd of fields', " && field.type !== 'password'", '', 'ios page-script: a crowd'],
    ['script: rows of boxes', '? alike : [field]', '? [field] : [field]', 'ios page-script: six narrow boxes'],
    ['script: sizes are no code', ' && !hasTextBetween(alike[0], alike[alike.length - 1])', '', 'ios page-script: sizes to order'],
  ],
  [`${SCRIPT}/focus.js`]: [
    ['script: focus events', "target.addEventListener('focusin', lookAtFocus, true);", '', 'ios page-script: by its events'],
    ['script: focus polling', 'setInterval(followFocus, POLL_MS);', ';', 'ios page-script: by polling'],
    ['script: the blur of the window', "view?.addEventListener('blur', () => setTimeout(followFocus));", '', 'ios page-script: by the blur'],
    ['script: a second look on a key press', "target.addEventListener('keydown', lookAtFocus, true);", '', 'ios page-script: relabelled'],
    ['script: touches on a keypad', "'pointerdown'", "'none'", 'ios page-script: a touch on a keypad'],
    ['script: unseen fields', "hidesItsField(element) ? 'unseen' : null", 'null', 'ios page-script: by the blur'],
    ['script: a field that cannot be read', "[element, 'unseen']", '[element, null]', 'ios page-script: normalize'],
    ['script: one report for a row', 'holder === lastReported?.holder', 'false', 'ios page-script: once for a row'],
    ['script: a survey before the warning', 'attempt(surveyNow);', '', 'ios page-script: before the warning'],
    ['script: noting typing', "send({ guard: 'typed' });", '', 'ios page-script: never holds what was typed'],
  ],
  [`${SCRIPT}/survey.js`]: [
    ['script: watching changes', 'changes.observe(root, CHANGES);', '', 'ios page-script: when the page changes'],
    ['script: a survey after a tap', 'isTrusted && surveyShortly()', 'isTrusted', 'ios page-script: only the style sheet'],
    ['script: waiting for the load', 'isLoading && ', 'false && ', 'ios page-script: waits for a page'],
    ['script: a page that never loads', ' && Date.now() - startedAt < PATIENCE_MS', '', 'ios page-script: waits for a page'],
    ['script: a cleared timer', ' && Date.now() <= dueAt + LONGEST_DELAY_MS', '', 'ios page-script: cleared our timer'],
    ['script: fitting a message', 'if (fits(message)) return message;', 'return message;', 'ios page-script: cut to fit'],
    ['script: a frame that fills the page', 'return isLarge && ', 'return false && ', 'ios kit-tricks: whole-page-frame'],
  ],
  [`${SCRIPT}/shown-text.js`]: [
    ['script: typed text in the summary', "rest.replace(own.trim(), '')", 'rest', 'ios page-script: never holds what was typed'],
  ],
  [`${SCRIPT}/summary.js`]: [
    ['script: keypads in the summary', ', ...gather(keypadsIn)', '', 'ios page-script: behind a keypad'],
    ['script: drawn address bars', 'addressDrawnIn(root, opening)', "''", 'ios page-script: by a padlock'],
    ['script: addresses in scripts', '...gather(endpointsWritten), ', '', 'ios page-script: in its script'],
    ['script: open dialogs', ', ...shown(DIALOGS, 2, dialogText)', '', 'ios page-script: before a long text'],
  ],
  [`${SCRIPT}/behaviours.js`]: [
    ['script: fetch', "['fetch']", '[]', 'ios page-script: by fetch'],
    ['script: sendBeacon', "['sendBeacon']", '[]', 'ios page-script: by a beacon'],
    ['script: XMLHttpRequest', "['open']", '[]', 'ios page-script: by XMLHttpRequest'],
    ['script: writeText', "['writeText']", '[]', 'ios page-script: by writeText'],
    ['script: the copy event', "['setData']", '[]', 'ios page-script: by the copy event'],
    ['script: execCommand', "['execCommand']", '[]', 'ios page-script: by a hidden field'],
    ['script: copying what is on show', ' && !squeeze(readShownText()).includes(copiedText)', '', 'ios page-script: by writeText'],
    ['script: a trap on a step back', 'isStepBack || now - lastStepBack < ANSWER_TO_BACK_MS', 'false', 'ios page-script: a moment later'],
    ['script: a burst of history', 'untapped.length >= ENTRIES_IN_A_BURST', 'false', 'ios page-script: a burst'],
    ['script: history after a tap', 'if (now - lastTap < CAUSE_LASTS_MS) return false;', '', 'ios page-script: follow a tap'],
    ['script: the text of alerts', "['alert', 'confirm', 'prompt']", '[]', 'ios page-script: before a long text'],
  ],
};
