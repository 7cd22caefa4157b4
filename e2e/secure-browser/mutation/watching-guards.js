// What the browser notices in a page. guards.js says what a row is.
const FEATURE = 'src/features/browser';

// prettier-ignore
export const WATCHING_GUARDS = {
  [`${FEATURE}/policy/messages.js`]: [
    ['message rate', 'inbox.count <= MOST_PER_WINDOW', 'true', 'android private-details: in a flood'],
    ['brand call-out', 'brandPosedAs(names, page, frameUrl)', 'null', 'android private-details: is called out'],
    ['quiet on familiar sites', '!page.isFamiliar ||', 'true ||', 'ios ordinary-pages: signing in'],
  ],
  [`${FEATURE}/policy/read-message.js`]: [
    ['message size', 'data.length <= LONGEST_MESSAGE && ', '', 'ios private-details: too large'],
    ['known attempts only', 'ATTEMPTS.includes(what)', 'true', 'android private-details: cannot change the verdict'],
  ],
  [`${FEATURE}/page-script/injected/watcher.js`]: [
    ['script: focus events', "target.addEventListener('focusin', () => followFocus(true), true);", '', 'ios private-details: stops-timers'],
    ['script: focus polling', 'if (isTopFrame) setInterval(followFocus, FOCUS_POLL_MS);', '', 'android private-details: hides-focus'],
    ['script: open shadow roots', 'element.shadowRoot ?? ', '', 'android private-details: open-shadow'],
    ['script: closed shadow roots', 'closedRoots.set(this, root);', '', 'ios private-details: closed-shadow'],
    ['script: own frames', ' ?? element.contentDocument', '', 'android private-details: own-frame'],
    ['script: unseen fields', "hidesItsField(element) ? 'unseen' : null", 'null', 'ios private-details: scriptless-frame'],
  ],
};
