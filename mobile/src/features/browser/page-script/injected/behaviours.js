// What a page does, as against what it shows. The engine decides what each is worth.

import { squeeze, SUMMARY_LIMITS } from '@engine';

import { attempt, replace } from './bridge';

const MOST_DIALOGS = 3;
const LONGEST_DIALOG = 400;
// A tap explains a new history entry for this long, and a step back is answered within it.
const CAUSE_LASTS_MS = 1000;
const ANSWER_TO_BACK_MS = 200;
const ENTRIES_IN_A_BURST = 3;
const LONGEST_COPY = 200;

const seen = new Set();
const endpoints = new Map();
const dialogTexts = [];
let copiedText = '';

/** Runs `note(…arguments)` ahead of each named method, which then does its work as ever. */
function observe(owner, names, note) {
  replace(
    owner,
    names,
    (original) =>
      function (...values) {
        attempt(() => note(...values));
        return original.apply(this, values);
      },
  );
}

/** Gives whether it is news. The newest are kept, so that adverts cannot crowd out a later one. */
function noteEndpoint(target) {
  const { origin, pathname, protocol } = new URL(target?.url ?? target, document.baseURI);
  const address = (origin + pathname).slice(0, SUMMARY_LIMITS.address);
  const isElsewhere = protocol.startsWith('http') && origin !== location.origin;
  if (!isElsewhere || endpoints.get(origin) === address) return false;
  const isNewHost = !endpoints.delete(origin);
  endpoints.set(origin, address);
  return isNewHost;
}

function watchRequests(view, onNews) {
  const note = (target) => noteEndpoint(target) && onNews();
  observe(view, ['fetch'], note);
  observe(view.Navigator.prototype, ['sendBeacon'], note);
  observe(view.XMLHttpRequest.prototype, ['open'], (_, target) => note(target));
  // Where this script came late, the page's first requests are in its timeline.
  for (const { initiatorType, name } of view.performance.getEntriesByType('resource')) {
    if (/fetch|xmlhttprequest|beacon/.test(initiatorType)) note(name);
  }
}

function watchClipboard(view, onNews) {
  function note(text) {
    copiedText = squeeze(String(text)).slice(0, LONGEST_COPY);
    onNews();
  }
  observe(view.Clipboard?.prototype, ['writeText'], note);
  observe(view.DataTransfer.prototype, ['setData'], (_, text) => {
    if (view.event?.type === 'copy') note(text);
  });
  // The old way selects a hidden field and copies it.
  observe(view.Document.prototype, ['execCommand'], (command) => {
    if (/^(?:copy|cut)$/i.test(command)) note(view.getSelection());
  });
}

/** A trap adds history entries when the person goes back, or many at once. Those are not added. */
function watchHistory(view, onNews) {
  let [lastTap, lastStepBack] = [-Infinity, -Infinity];
  let untapped = [];
  view.addEventListener('click', (tap) => tap.isTrusted && (lastTap = Date.now()), true);
  // A tap on a link within the page fires this too.
  view.addEventListener(
    'popstate',
    () => {
      if (Date.now() - lastTap > ANSWER_TO_BACK_MS) lastStepBack = Date.now();
    },
    true,
  );

  function isTrap() {
    const now = Date.now();
    // Listeners that the page added before ours run first, while the event is still the window's.
    const isStepBack = view.event?.type === 'popstate' && now - lastTap > ANSWER_TO_BACK_MS;
    if (isStepBack || now - lastStepBack < ANSWER_TO_BACK_MS) return true;
    if (now - lastTap < CAUSE_LASTS_MS) return false;
    untapped = [...untapped.filter((at) => now - at < CAUSE_LASTS_MS), now];
    return untapped.length >= ENTRIES_IN_A_BURST;
  }

  replace(
    view.history,
    ['pushState'],
    (original) =>
      function (...values) {
        if (!isTrap()) return original.apply(this, values);
        if (!seen.has('traps-back')) onNews();
        seen.add('traps-back');
        return undefined;
      },
  );
}

function watchDialogs(view, onUrgentNews) {
  observe(view, ['alert', 'confirm', 'prompt'], (text = '') => {
    if (dialogTexts.length >= MOST_DIALOGS) return;
    dialogTexts.push(squeeze(String(text).slice(0, LONGEST_DIALOG)));
    // The dialog stops every timer until it is answered.
    onUrgentNews();
  });
}

export function watchBehaviour(view, { soon, now }) {
  attempt(() => watchRequests(view, soon));
  attempt(() => watchClipboard(view, soon));
  attempt(() => watchHistory(view, soon));
  attempt(() => watchDialogs(view, now));
}

export const endpointsSeen = () => [...endpoints.values()].reverse();

export const textOfDialogs = () => dialogTexts.join('\n');

/** Copying a coupon or a command that is on show is what a copy button is for. */
export function behavioursSeen(readShownText) {
  if (copiedText && !squeeze(readShownText()).includes(copiedText)) seen.add('writes-clipboard');
  copiedText = '';
  return [...seen];
}
