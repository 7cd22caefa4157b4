// Describes fields as the engine's page summary does, from their markup, labels and shape.

import { SUMMARY_LIMITS } from '@engine';

import { attempt } from './bridge';
import {
  attributeOf,
  builtIn,
  FIELD_SELECTOR,
  findAll,
  findTags,
  isOrHoldsField,
  isShown,
  joined,
  matches,
  parentOf,
  styledTextOf,
  textOf,
} from './dom';

const NOT_TYPED_IN = /^(?:hidden|checkbox|radio|button|submit|reset|image|file|range|color)$/;
const HINTS = ['placeholder', 'data-placeholder', 'aria-placeholder', 'aria-label', 'title'];
// Unicode's own class of letters takes milliseconds to compile, in every page.
const LETTER = /[a-z\u00c0-\u1fff\u3040-\ud7ff]/;
const WORD = new RegExp(`${LETTER.source}{2,}`, 'g');
const MOST_STEPS_BACK = 12;
const MOST_WRAPPERS = 4;
const FEWEST_BOXES = 4;
const MOST_INPUTS_AROUND = 40;
const MOST_CODE_BOXES = 8;
const WIDEST_CODE_BOX = 72;
const PHRASE_LENGTHS = [12, 15, 18, 21, 24];

export const isField = (node) =>
  matches(node, FIELD_SELECTOR) && !NOT_TYPED_IN.test(node.type ?? '');

const wordsIn = (text) => text.toLowerCase().match(WORD) ?? [];

/** The nearest short text before a node. A field in between owns whatever comes before it. */
export function textBefore(start, endsAt = isOrHoldsField) {
  let node = start;
  for (let steps = 0; node && steps < MOST_STEPS_BACK; steps += 1) {
    const before = builtIn(node, 'previousSibling');
    if (before && endsAt(before)) return '';
    const text = textOf(before);
    if (wordsIn(text).length > 0) return text.length < SUMMARY_LIMITS.label ? text : '';
    node = before ?? parentOf(node);
  }
  return '';
}

/** Like field.labels, which walks the whole page for each field, but for many fields at once. */
export function labelFinder(root) {
  let byTarget;
  function labelFor({ id, previousElementSibling: before }) {
    if (!id) return null;
    if (before?.htmlFor === id) return before;
    byTarget ??= new Map(Array.from(findAll(root, 'label[for]'), (each) => [each.htmlFor, each]));
    return byTarget.get(id);
  }
  return (field) => {
    const named = attributeOf(field, 'aria-labelledby').split(' ').filter(Boolean);
    const byName = named.map((id) => builtIn(root, 'getElementById').call(root, id));
    return joined([...byName, field.closest('label') ?? labelFor(field)].map(textOf));
  };
}

const hintsOf = (field) => HINTS.map((name) => attributeOf(field, name));

// "Digit 1" and "Digit 2" are alike.
const lookOf = (field) =>
  [field.type, Math.round(field.offsetWidth / 16), wordsIn(hintsOf(field).join(' '))].join();

function fieldsAround(field) {
  let wrapper = field;
  for (let depth = 0; depth < MOST_WRAPPERS && parentOf(wrapper); depth += 1) {
    wrapper = parentOf(wrapper);
    const inputs = findTags(wrapper, 'input');
    if (inputs[MOST_INPUTS_AROUND]) break;
    if (inputs.length < FEWEST_BOXES) continue;
    const fields = Array.from(inputs).filter(isField);
    if (fields.length >= FEWEST_BOXES) return fields;
  }
  return [];
}

function hasTextBetween(first, last) {
  const range = new Range();
  range.setStartAfter(first);
  range.setEndBefore(last);
  return LETTER.test(range.toString().toLowerCase());
}

const takesOneCharacter = ({ maxLength, max, offsetWidth }) =>
  maxLength === 1 || (maxLength < 0 && !(max > 9) && offsetWidth <= WIDEST_CODE_BOX);

/** The boxes that together take one code or one phrase; for any other field, only itself. */
export function boxesOf(field) {
  const around = fieldsAround(field);
  if (around.length === 0) return [field];
  const look = lookOf(field);
  const alike = around.filter((other) => lookOf(other) === look);
  // The columns of an order form or a puzzle are named by its table.
  if (alike.length < FEWEST_BOXES || field.closest('table')?.querySelector('th')) return [field];

  const isRow = takesOneCharacter(field)
    ? alike.length <= MOST_CODE_BOXES
    : PHRASE_LENGTHS.includes(alike.length) && wordsIn(hintsOf(field).join(' ')).length === 0;
  return isRow && !hasTextBetween(alike[0], alike[alike.length - 1]) ? alike : [field];
}

function typeOf(field) {
  const masking = getComputedStyle(field).webkitTextSecurity;
  if (masking && masking !== 'none') return 'password';
  return field.type ?? 'editable';
}

function labelsOf(field, ownLabelOf) {
  const styled = field.isContentEditable ? styledTextOf(field) : '';
  return [ownLabelOf(field) || styled || textBefore(field), ...hintsOf(field)];
}

/** `boxes` is what boxesOf gave. A row is known by its first box, and by the words above it. */
export function describeField(boxes, ownLabelOf) {
  const [field] = boxes;
  const above = boxes.length > 1 && attempt(() => textBefore(field));
  return {
    type: attempt(() => typeOf(field), field.type),
    name: attempt(() => joined([attributeOf(field, 'name'), field.id]), ''),
    label: attempt(() => joined([above, ...labelsOf(field, ownLabelOf)]), ''),
    autocomplete: attempt(() => attributeOf(field, 'autocomplete'), ''),
    boxes: boxes.length,
    action: attempt(() => (field.form ? builtIn(field.form, 'action') : ''), ''),
  };
}

/** Every field on show in one document or shadow root, with a row of boxes as one. */
export function fieldsIn(root, most) {
  const ownLabelOf = attempt(() => labelFinder(root));
  const described = [];
  const taken = new Set();
  for (const field of findAll(root, FIELD_SELECTOR)) {
    // However many others come first, a password box is read.
    if (described.length >= most && field.type !== 'password') continue;
    if (taken.has(field) || !attempt(() => isField(field) && isShown(field), true)) continue;
    const boxes = attempt(() => boxesOf(field), [field]);
    boxes.forEach((box) => taken.add(box));
    described.push(describeField(boxes, ownLabelOf));
  }
  return described;
}
