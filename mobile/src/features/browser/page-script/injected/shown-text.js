// The text that a page shows, line by line, less what the person typed into it.

import { SUMMARY_LIMITS } from '@engine';

import { builtIn, findAll, findTags, firstOf, isShown } from './dom';

const MOST_READ_AT_ONCE = 500;
const MOST_EDITABLES = 20;
const OPENING = SUMMARY_LIMITS.text;
const FOOT = 600;

/** Reading a large element's text is slow, so its parts are read in turn until there is enough. */
function piecesOf(node, length, isFromEnd) {
  if (node.nodeType === Node.TEXT_NODE) return [node.data.trim()];
  if (builtIn(node, 'nodeType') === Node.COMMENT_NODE) return [];
  if (!findTags(node, '*')[MOST_READ_AT_ONCE] && node.nodeType !== Node.DOCUMENT_FRAGMENT_NODE)
    return [wholeTextOf(node)];

  const pieces = [];
  let left = length;
  let child = builtIn(node, isFromEnd ? 'lastChild' : 'firstChild');
  for (; child && left > 0; child = builtIn(child, isFromEnd ? 'previousSibling' : 'nextSibling')) {
    const more = piecesOf(child, left, isFromEnd).filter(Boolean);
    pieces.push(...more);
    left -= more.join('').length;
  }
  return pieces;
}

export function wholeTextOf(element) {
  // A wrapper with `display: contents` has no box of its own, and shows its text all the same.
  const isHidden = !isShown(element) && getComputedStyle(element).display !== 'contents';
  return isHidden ? '' : (builtIn(element, 'innerText') ?? '');
}

/** `{ opening, foot, length }` for a document, a shadow root or an element. */
export function shownTextIn(root) {
  const top = builtIn(root, 'body') ?? root;
  const typed = firstOf(findAll(root, '[contenteditable]'), MOST_EDITABLES).map(wholeTextOf);
  const untyped = (pieces) =>
    typed.reduce((rest, own) => rest.replace(own.trim(), ''), pieces.join('\n'));

  const opening = untyped(piecesOf(top, OPENING, false));
  if (opening.length < OPENING) return { opening, foot: opening, length: opening.length };
  return {
    opening: opening.slice(0, OPENING),
    foot: untyped(piecesOf(top, FOOT, true).reverse()).slice(-FOOT),
    // Only roughly, but the page is long in any case.
    length: builtIn(top, 'textContent').length,
  };
}
