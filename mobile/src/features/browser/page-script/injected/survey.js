// Sends the app the page's summary when the page settles, and again whenever the summary changes.

import { attempt, fits, isTopFrame, pageOrigin, send } from './bridge';
import { builtIn } from './dom';
import { summarise } from './summary';

const FIRST_DELAY_MS = 150;
const LONGEST_DELAY_MS = 2400;
// Half a page can look like a kit, so one that is still loading is given this long.
const PATIENCE_MS = 2500;
const SHARE_OF_SCREEN = 0.4;
const CHANGES = {
  childList: true,
  characterData: true,
  subtree: true,
  attributeFilter: ['type', 'hidden', 'open', 'class', 'style', 'src', 'action', 'placeholder'],
};

const startedAt = Date.now();
const changes = new MutationObserver(() => surveySoon());
let lastSent = '';
let delay = FIRST_DELAY_MS;
let timer = null;
let dueAt = null;

/** The top page reads the frames that it can see into, and an advert does not speak for the page. */
function speaksForThePage() {
  if (isTopFrame) return true;
  const isLarge = innerWidth * innerHeight >= SHARE_OF_SCREEN * screen.width * screen.height;
  return isLarge && !attempt(() => top.document);
}

const halved = (part) => (part.slice && part.length > 1 ? part.slice(0, part.length / 2) : part);

/** The app drops a message that is too long, so the longest part gives way until it fits. */
function messageFor(page) {
  const message = { guard: 'page', origin: pageOrigin(), isFramed: !isTopFrame, page };
  if (fits(message)) return message;
  const sizeOf = (name) => JSON.stringify(page[name]).length;
  const [longest] = Object.keys(page).sort((one, other) => sizeOf(other) - sizeOf(one));
  return messageFor({ ...page, [longest]: halved(page[longest]) });
}

export function surveyNow() {
  if (!speaksForThePage()) return;
  const message = messageFor(summarise());
  // A clock or a ticker changes the text for ever, and says nothing new.
  const gist = JSON.stringify({ ...message.page, textLength: 0 }).replace(/\d+/g, '0');
  if (gist !== lastSent) send(message);
  lastSent = gist;
}

function surveyOnceSettled() {
  dueAt = null;
  const isLoading = builtIn(document, 'readyState') !== 'complete';
  if (isLoading && Date.now() - startedAt < PATIENCE_MS) plan(FIRST_DELAY_MS);
  else surveyNow();
}

function plan(wait) {
  clearTimeout(timer);
  dueAt = Date.now() + wait;
  timer = setTimeout(surveyOnceSettled, wait);
}

/** A page that never stops changing is surveyed less and less often. */
function surveySoon() {
  // A page can clear our timer, so one that is overdue is set again.
  if (dueAt !== null && Date.now() <= dueAt + LONGEST_DELAY_MS) return;
  plan(delay);
  delay = Math.min(delay * 2, LONGEST_DELAY_MS);
}

/** For what is worth hearing at once, however restless the page has been. */
export function surveyShortly() {
  delay = FIRST_DELAY_MS;
  if (dueAt === null || Math.abs(dueAt - Date.now()) > FIRST_DELAY_MS) plan(FIRST_DELAY_MS);
}

export function watchChanges(root, view) {
  changes.observe(root, CHANGES);
  // A kit shows its next step after a tap, and a frame fills itself without changing its parent.
  view?.addEventListener('click', ({ isTrusted }) => isTrusted && surveyShortly(), true);
  root.addEventListener('load', surveySoon, true);
}

export function surveyAfresh() {
  lastSent = '';
  surveyShortly();
}
