// A page is many trees: its document, its shadow roots, and the frames that it can see into.

import { attempt, replace } from './bridge';
import { builtIn, findAll } from './dom';

export const FRAME_SELECTOR = 'iframe, frame, object, embed';
// Touching an element from script is a survey's main cost, and these never have a shadow root.
const POSSIBLE_HOSTS = ':not(a, li, ul, img, td, tr, b, i, br, label, option, path)';
const MOST_ROOTS = 200;

const closedRoots = new WeakMap();
const known = new WeakSet();
let onNewRoot;

function noted(root) {
  if (!root || known.has(root)) return root;
  known.add(root);
  const view = builtIn(root, 'defaultView');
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

function rootsInside(root) {
  const found = Array.from(findAll(root, FRAME_SELECTOR), rootInside);
  const hosts = findAll(root, POSSIBLE_HOSTS);
  for (let index = 0, count = hosts.length; index < count; index += 1) {
    const shadow = shadowOf(hosts[index]);
    if (shadow) found.push(noted(shadow));
  }
  return found.filter(Boolean);
}

export function allRoots() {
  const roots = [document];
  for (let index = 0; index < roots.length && roots.length < MOST_ROOTS; index += 1) {
    roots.push(...attempt(() => rootsInside(roots[index]), []));
  }
  return roots.slice(0, MOST_ROOTS);
}
