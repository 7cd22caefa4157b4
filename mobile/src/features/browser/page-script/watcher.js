/** Follows the focus through shadow roots and frames, and tells the app what the page asks for. */
export const WATCHER = String.raw`
const FOCUS_POLL_MS = 200;
const SURVEY_DELAY_MS = 400;
const MOST_FIELDS = 60;
const MOST_NAMES = 8;
const NAME_SELECTOR =
  'h1, h2, meta[property="og:site_name"], header img[alt], img[alt*="logo" i], img[src*="logo" i], img[class*="logo" i]';
const SHADOW_HOST = /-|^(?:div|span|p|section|article|aside|main|header|footer|nav)$/;

// iOS runs this script in every frame. On Android the library's patch does, and declares the name.
const reachesEveryFrame = Boolean(window.webkit?.messageHandlers) || typeof injectedInEveryFrame !== 'undefined';
const isTopFrame = window === top;
const closedRoots = new WeakMap();
const guarded = new WeakSet();
const changes = new MutationObserver(surveySoon);
let lastFocused = null;
let lastSurvey = '';
let surveyTimer = null;

function listenTo(target, content) {
  target.addEventListener('click', stopFilesAndDownloads, true);
  target.addEventListener('focusin', () => followFocus(true), true);
  target.addEventListener('focusout', () => (lastFocused = null), true);
  target.addEventListener('keydown', () => followFocus(true), true);
  changes.observe(content, { childList: true, subtree: true, attributeFilter: ['type', 'hidden', 'class', 'style'] });
}

function guard(content) {
  if (!content || guarded.has(content)) return content;
  guarded.add(content);
  const view = content.defaultView;
  listenTo(view ?? content, content);
  if (!view) return content;

  withholdCapabilities(view);
  replace(view.Element.prototype, ['attachShadow'], (original) => function (options) {
    const root = original.call(this, options);
    closedRoots.set(this, root);
    surveySoon();
    return root;
  });
  // The window loses the focus just before the frame that takes it becomes the active element.
  view.addEventListener('blur', () => setTimeout(followFocus));
  return content;
}

const isFrame = (element) => /^(?:iframe|frame|object|embed)$/.test(element.localName);

const contentOf = (element) =>
  guard(element.shadowRoot ?? closedRoots.get(element) ?? element.contentDocument);

function focusedElement() {
  let element = document.activeElement;
  while (element && contentOf(element)?.activeElement) element = contentOf(element).activeElement;
  return element;
}

/** Whether the focus went somewhere that no copy of this script can follow. */
function hidesItsField(element) {
  if (isFrame(element)) {
    const runsNoScript = element.hasAttribute('sandbox') && !element.sandbox?.contains('allow-scripts');
    return runsNoScript || !reachesEveryFrame;
  }
  const canTakeFocus =
    element.hasAttribute('tabindex') || element.isContentEditable || /auto|scroll/.test(getComputedStyle(element).overflow);
  return SHADOW_HOST.test(element.localName) && !canTakeFocus;
}

const nameOf = (element) => element.getAttribute('alt') ?? element.getAttribute('content') ?? textOf(element);

function namesIn(content) {
  const elements = Array.from(content.querySelectorAll(NAME_SELECTOR)).slice(0, MOST_NAMES - 1);
  return [content.title, ...elements.map(nameOf)].map((name) => String(name).slice(0, LONGEST_LABEL));
}

function description(field, focused) {
  const origin = isTopFrame ? location.origin : Array.from(location.ancestorOrigins).pop();
  return { guard: 'page', origin, field, focused, names: namesIn(document) };
}

// A field can be relabelled while it has the focus, so a key press looks at it again.
function followFocus(mayBeRelabelled) {
  const element = focusedElement();
  if (element === lastFocused?.element && (lastFocused.field || mayBeRelabelled !== true)) return;
  const field = element && (kindOf(element) ?? (hidesItsField(element) ? 'unseen' : null));
  lastFocused = { element, field };
  if (field) send(description(field, true));
}

function fieldsIn(content, found) {
  found.push(...Array.from(content.querySelectorAll(FIELD_SELECTOR)).filter(isField).slice(0, MOST_FIELDS));
  const walker = document.createTreeWalker(content, NodeFilter.SHOW_ELEMENT);
  while (walker.nextNode()) {
    const inner = contentOf(walker.currentNode);
    if (inner) fieldsIn(inner, found);
  }
  return found;
}

function survey() {
  surveyTimer = null;
  const isAsking = (field) => kindOf(field) && field.getClientRects().length > 0;
  const asking = fieldsIn(document, []).slice(0, MOST_FIELDS).find(isAsking);
  if (!asking && !isTopFrame) return;

  const message = description(asking ? kindOf(asking) : null, false);
  const summary = stringify(message);
  if (summary !== lastSurvey) send(message);
  lastSurvey = summary;
}

function surveySoon() {
  surveyTimer ??= setTimeout(survey, SURVEY_DELAY_MS);
}

function reportAfresh() {
  lastFocused = null;
  lastSurvey = '';
  followFocus();
  surveySoon();
}

guard(document);
// A page can swallow events or rewrite its document, but it cannot hide which element has the focus.
if (isTopFrame) setInterval(followFocus, FOCUS_POLL_MS);
`;
