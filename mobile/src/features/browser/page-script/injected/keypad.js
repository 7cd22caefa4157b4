// A keypad drawn from buttons takes a PIN with no field at all.

import { attributeOf, builtIn, findTags, firstOf, isShown, joined, parentOf } from './dom';
import { textBefore } from './fields';

const DIGITS = [...'0123456789'];
// A key may carry a phone's letters under its digit.
const KEY = /^\s*(\d)\s*[A-Z]{0,4}\s*$/;
const MOST_WRAPPERS = 5;
const MOST_ELEMENTS = 80;
const MOST_CANDIDATES = 600;

function digitOn(element) {
  const face = element.localName === 'input' ? attributeOf(element, 'value') : element.textContent;
  return KEY.exec(face)?.[1];
}

/** The first key of the keypad that this element is a key of, or null. */
export function keypadOf(key) {
  if (digitOn(key) === undefined) return null;
  let wrapper = key;
  for (let depth = 0; depth < MOST_WRAPPERS && parentOf(wrapper); depth += 1) {
    wrapper = parentOf(wrapper);
    const inside = findTags(wrapper, '*');
    if (inside[MOST_ELEMENTS]) return null;
    const keys = Array.from(inside).filter(digitOn);
    const digits = keys.map(digitOn);
    if (DIGITS.every((digit) => digits.includes(digit))) return keys[0];
  }
  return null;
}

/** Its label is above its display, which is often a field or a row of dots. */
export function describeKeypad(firstKey) {
  const group = firstKey.closest('[aria-label]:not(button, input)');
  const label = joined([
    textBefore(firstKey, () => false),
    group && attributeOf(group, 'aria-label'),
  ]);
  return { type: 'keypad', label, boxes: 1 };
}

/** Only a small page is searched. On any other, a keypad is found when a key is touched. */
export function keypadsIn(root) {
  const candidates = findTags(builtIn(root, 'body') ?? root, '*');
  if (candidates[MOST_CANDIDATES]) return [];
  const isKey = (element) => element.childElementCount < 3 && digitOn(element) === '7';
  const sevens = firstOf(candidates, 4, (element) => isKey(element) && isShown(element));
  return [...new Set(sevens.map(keypadOf))].filter(Boolean).map(describeKeypad);
}
