// Reading a document that may be hostile. Nothing here gives what the person typed.

import { tidy } from '@engine';

export const FIELD_SELECTOR = 'input, textarea, [contenteditable]:not([contenteditable="false"])';
const NO_LABEL = `${FIELD_SELECTOR}, head, script, style, select, noscript`;
const TOP_ELEMENTS = 300;

/** A control named "action" or "body" hides that property of its form or document, but not this. */
export const builtIn = (node, name) => Reflect.get(Object.getPrototypeOf(node), name, node);

// Called for nearly every element that is read, so they are looked up once.
const { getAttribute, getClientRects, matches: matchesSelector } = Element.prototype;
const { ELEMENT_NODE, TEXT_NODE } = Node;

export const matches = (node, selector) =>
  node.nodeType === ELEMENT_NODE && matchesSelector.call(node, selector);

export const findAll = (root, selector) => builtIn(root, 'querySelectorAll').call(root, selector);

/** Unlike findAll, it searches only as far as the list is read. A shadow root has no such list. */
export const findTags = (root, tag) =>
  builtIn(root, 'getElementsByTagName')?.call(root, tag) ?? findAll(root, tag);

export const attributeOf = (element, name) => getAttribute.call(element, name) ?? '';

export const parentOf = (node) => builtIn(node, 'parentNode') ?? node.host;

export const isShown = (element) => getClientRects.call(element).length > 0;

/** The first `count` elements that pass, without touching the rest. */
export function firstOf(elements, count, isWanted = isShown) {
  const found = [];
  // Not for…of, which asks a live list for its length and so searches the whole page.
  for (let index = 0; found.length < count; index += 1) {
    const element = elements[index];
    if (!element) break;
    if (isWanted(element)) found.push(element);
  }
  return found;
}

/** The first elements: all of a kit's page, and the top of a large one. Each touch of one costs. */
export const topOf = (root) => firstOf(findTags(root, '*'), TOP_ELEMENTS, () => true);

export const joined = (parts) => [...new Set(parts.filter(Boolean).map(tidy))].join(' | ');

export const isOrHoldsField = (node) =>
  node.nodeType === ELEMENT_NODE &&
  (matches(node, FIELD_SELECTOR) || findAll(node, FIELD_SELECTOR).length > 0);

/** Words that a style sheet draws in an element, where its text has none. */
export function styledTextOf(element) {
  const drawn = ['::before', '::after'].map((part) => getComputedStyle(element, part).content);
  return drawn.map((content) => /^"(.*)"/.exec(content)?.[1] ?? '').join('');
}

/** A label's worth of a node's text. The text inside an editable element was typed, so it is left. */
export function textOf(node) {
  if (node?.nodeType === TEXT_NODE) return tidy(node.data);
  if (node?.nodeType !== ELEMENT_NODE || node.isContentEditable === true) return '';
  if (matches(node, NO_LABEL)) return '';
  if (findAll(node, NO_LABEL).length === 0)
    return tidy(node.textContent) || tidy(styledTextOf(node));
  return tidy(Array.from(builtIn(node, 'childNodes'), textOf).join(' '));
}
