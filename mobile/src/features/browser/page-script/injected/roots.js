// A page is many trees: its document, its shadow roots, and the frames that it can see into.

import { attempt, replace } from './bridge';
import { builtIn, findTags, topOf } from './dom';

const MOST_ROOTS = 200;

const closedRoots = new WeakMap();
const known = new WeakSet();
let shadowRoots = [];
let onNewRoot;

function noted(root) {
  if (!root || known.has(root)) return root;
  known.add(root);
  const view = builtIn(root, 'defaultView');
  if (!view) shadowRoots.push(root);
  replace(
    view?.Element.prototype,
    ['attachShadow'],
    (original) =>
      function (options) {
        const shadow = original.call(this, options);
        closedRoots.set(this, shadow);
        return noted(shadow);
      },
  );
  attempt(() => onNewRoot(root, view));
  return root;
}

/** Calls `listener(root, view)` once for each root as it is found. Only a document has a view. */
export function forEachNewRoot(listener) {
  onNewRoot = listener;
  noted(document);
}

// A form gives its control of that name for any property.
const asRoot = (value) => (value?.nodeType >= Node.DOCUMENT_NODE ? value : null);
const shadowOf = (element) => asRoot(element.shadowRoot) ?? closedRoots.get(element);
const rootInside = (element) => noted(shadowOf(element) ?? asRoot(element.contentDocument));

export function focusedElement() {
  let element = null;
  for (let root = document; root && builtIn(root, 'activeElement'); root = rootInside(element)) {
    element = builtIn(root, 'activeElement');
  }
  return element;
}

function searchForRoots(root) {
  // Shadow roots from before this script came. The focus leads to any further down.
  for (const element of topOf(root)) noted(shadowOf(element));
  return [...findTags(root, 'iframe'), ...findTags(root, 'frame')].map(rootInside).filter(Boolean);
}

export function allRoots() {
  const roots = new Set([document]);
  // A Set's loop also meets what is added on the way.
  for (const root of roots) {
    if (roots.size >= MOST_ROOTS) break;
    const frames = attempt(() => searchForRoots(root), []);
    shadowRoots = shadowRoots.filter(({ host }) => host?.isConnected);
    for (const inner of [...frames, ...shadowRoots]) roots.add(inner);
  }
  return [...roots].slice(0, MOST_ROOTS);
}
