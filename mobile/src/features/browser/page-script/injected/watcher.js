// Follows the focus through shadow roots and frames, and tells the app what the page asks for.

/* global injectedInEveryFrame */
import { replace, send } from './bridge';
import { stopFilesAndDownloads, withholdCapabilities } from './capabilities';
import { FIELD_SELECTOR, isField, kindOf, labelFinder, LONGEST_LABEL, textOf } from './fields';

const FOCUS_POLL_MS = 200;
const FIRST_SURVEY_MS = 300;
const SLOWEST_SURVEY_MS = 2400;
const MOST_FIELDS = 60;
const FRAME_SELECTOR = 'iframe, frame, object, embed';
const LOGO_SELECTOR = 'header img, [alt*="logo" i], [src*="logo" i], [class*="logo" i]';
// Touching an element from script is the survey's main cost, and these never have a shadow root.
const POSSIBLE_HOSTS = ':not(a, li, ul, img, td, tr, b, i, br, label, option, path)';
const SHADOW_HOST = /-|^(?:div|span|p|section|article|aside|main|header|footer|nav)$/;

// iOS runs this script in every frame. On Android the library's patch does, and declares the name.
const reachesEveryFrame =
  Boolean(window.webkit?.messageHandlers) || typeof injectedInEveryFrame !== 'undefined';
const isTopFrame = window === top;
const closedRoots = new WeakMap();
const guarded = new WeakSet();
const changes = new MutationObserver(surveySoon);
let lastFocused = null;
let lastSurvey = '';
let surveyTimer = null;
let surveyDelay = FIRST_SURVEY_MS;

function listenTo(target, content) {
  target.addEventListener('click', stopFilesAndDownloads, true);
  target.addEventListener('focusin', () => followFocus(true), true);
  target.addEventListener('focusout', () => (lastFocused = null), true);
  target.addEventListener('keydown', () => followFocus(true), true);
  changes.observe(content, {
    childList: true,
    subtree: true,
    attributeFilter: ['type', 'hidden', 'class', 'style'],
  });
}

function guard(content) {
  if (!content || guarded.has(content)) return content;
  guarded.add(content);
  const view = content.defaultView;
  listenTo(view ?? content, content);
  if (!view) return content;

  withholdCapabilities(view);
  replace(
    view.Element.prototype,
    ['attachShadow'],
    (original) =>
      function (options) {
        const root = original.call(this, options);
        closedRoots.set(this, root);
        surveySoon();
        return root;
      },
  );
  // The window loses the focus just before the frame that takes it becomes the active element.
  view.addEventListener('blur', () => setTimeout(followFocus));
  return content;
}

const shadowOf = (element) => element.shadowRoot ?? closedRoots.get(element);
const contentOf = (element) => guard(shadowOf(element) ?? element.contentDocument);

function focusedElement() {
  let element = document.activeElement;
  while (element && contentOf(element)?.activeElement) element = contentOf(element).activeElement;
  return element;
}

/** Whether the focus went somewhere that no copy of this script can follow. */
function hidesItsField(element) {
  if (element.matches(FRAME_SELECTOR)) {
    const runsNoScript =
      element.hasAttribute('sandbox') && !element.sandbox?.contains('allow-scripts');
    return runsNoScript || !reachesEveryFrame;
  }
  const canTakeFocus =
    element.hasAttribute('tabindex') ||
    element.isContentEditable ||
    /auto|scroll/.test(getComputedStyle(element).overflow);
  return SHADOW_HOST.test(element.localName) && !canTakeFocus;
}

const firstOf = (elements, count) => Array.prototype.slice.call(elements, 0, count);

/** Where a page says whose it is: its title, its first headings and its logo. */
function ownNames() {
  const siteName = document.head?.querySelector('meta[property="og:site_name"]')?.content;
  const headings = firstOf(document.querySelectorAll('h1, h2'), 3).map(textOf);
  const logos = firstOf(document.images, 3).filter((image) => image.matches(LOGO_SELECTOR));
  return [document.title, siteName, ...headings, ...logos.map((image) => image.alt)]
    .filter(Boolean)
    .map((name) => String(name).slice(0, LONGEST_LABEL));
}

function description(field, focused) {
  const origin = isTopFrame ? location.origin : Array.from(location.ancestorOrigins).pop();
  return { guard: 'page', origin, field, focused, names: ownNames() };
}

function kindInFocus(element) {
  if (isField(element)) return kindOf(element, element.labels ?? []);
  return hidesItsField(element) ? 'unseen' : null;
}

// A field can be relabelled while it has the focus, so a key press looks at it again.
function followFocus(mayBeRelabelled) {
  const element = focusedElement();
  if (element === lastFocused?.element && (lastFocused.field || mayBeRelabelled !== true)) return;
  const field = element && kindInFocus(element);
  lastFocused = { element, field };
  if (field) send(description(field, true));
}

function innerContents(content) {
  const found = Array.from(content.querySelectorAll(FRAME_SELECTOR), contentOf);
  const hosts = content.querySelectorAll(POSSIBLE_HOSTS);
  for (let index = 0, count = hosts.length; index < count; index += 1) {
    const root = shadowOf(hosts[index]);
    if (root) found.push(guard(root));
  }
  return found.filter(Boolean);
}

/** The first kind of private detail that a visible field asks for. */
function kindAskedIn(content) {
  const fields = Array.from(content.querySelectorAll(FIELD_SELECTOR)).filter(isField);
  const labelsOf = fields.length > 0 && labelFinder(content);
  for (const field of fields.slice(0, MOST_FIELDS)) {
    const kind = kindOf(field, labelsOf(field));
    if (kind && field.getClientRects().length > 0) return kind;
  }
  return null;
}

function kindAskedWithin(content) {
  const inner = innerContents(content);
  return inner.reduce((kind, one) => kind ?? kindAskedWithin(one), kindAskedIn(content));
}

function survey() {
  surveyTimer = null;
  const field = kindAskedWithin(document);
  if (!field && !isTopFrame) return;

  const message = description(field, false);
  const summary = JSON.stringify(message);
  if (summary !== lastSurvey) send(message);
  lastSurvey = summary;
}

// A page that never stops changing is surveyed less and less often.
function surveySoon() {
  if (surveyTimer !== null) return;
  surveyTimer = setTimeout(survey, surveyDelay);
  surveyDelay = Math.min(surveyDelay * 2, SLOWEST_SURVEY_MS);
}

export function reportAfresh() {
  lastFocused = null;
  lastSurvey = '';
  surveyDelay = FIRST_SURVEY_MS;
  followFocus();
  surveySoon();
}

export function watch() {
  guard(document);
  // A page can swallow events or rewrite its document, but it cannot hide which element has the focus.
  if (isTopFrame) setInterval(followFocus, FOCUS_POLL_MS);
}
