// Tells what a field asks for from its markup and label. It never reads what was typed.

import { FIELD_WORDS } from './field-words';

export const FIELD_SELECTOR = 'input, textarea, [contenteditable]';
const NOT_TYPED_IN = /^(?:hidden|checkbox|radio|button|submit|reset|image|file|range|color)$/;
const SEARCH_BOX = /\bsearch\b|खोज|தேடு|వెతక|ಹುಡುಕ/;
const NAMING_ATTRIBUTES = ['autocomplete', 'name', 'id', 'placeholder', 'aria-label', 'title'];
export const LONGEST_LABEL = 120;
const FEWEST_CODE_BOXES = 4;

export const isField = (node) =>
  node.matches(FIELD_SELECTOR) && !NOT_TYPED_IN.test(node.type ?? '');

// The text inside an editable element is what the person typed.
const isOrHoldsField = (node) =>
  node.matches?.(FIELD_SELECTOR) || node.querySelector?.(FIELD_SELECTOR);

export function textOf(node) {
  if (!node || node.matches?.(FIELD_SELECTOR) || node.parentElement?.isContentEditable) return '';
  if (!isOrHoldsField(node)) return node.textContent.trim().slice(0, LONGEST_LABEL);
  return Array.from(node.childNodes, textOf).join(' ');
}

/** For fields with no label of their own: the nearest short text before them. */
function textBefore(field) {
  let node = field;
  for (let steps = 0; node && steps < 8; steps += 1) {
    const before = node.previousSibling;
    if (before && isOrHoldsField(before)) return '';
    const text = before?.nodeType === Node.COMMENT_NODE ? '' : textOf(before);
    if (text) return text.length < LONGEST_LABEL ? text : '';
    node = before ?? node.parentNode ?? node.host;
  }
  return '';
}

/** Like field.labels, which walks the whole page for each field, but for many fields at once. */
export function labelFinder(content) {
  const byTarget = new Map();
  for (const label of content.querySelectorAll('label[for]')) byTarget.set(label.htmlFor, label);
  return (field) => [byTarget.get(field.id), field.closest('label')].filter(Boolean);
}

function wordsAbout(field, ownLabels) {
  const root = field.getRootNode();
  const labelIds = field.getAttribute('aria-labelledby')?.split(/\s+/) ?? [];
  const labels = [...ownLabels, ...labelIds.map((id) => root.getElementById?.(id))];
  return NAMING_ATTRIBUTES.map((name) => field.getAttribute(name)?.slice(0, LONGEST_LABEL) ?? '')
    .concat(labels.length > 0 ? labels.map(textOf) : textBefore(field))
    .join(' | ')
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u2060\ufeff]/g, '')
    .replace(/([a-z])([A-Z\d])/g, '$1 $2')
    .toLowerCase()
    .replace(/[\s_.*:-]+/g, ' ');
}

function isCodeBox(field) {
  const row = field.maxLength === 1 && (field.parentNode.parentNode ?? field.parentNode);
  return row && row.querySelectorAll('input[maxlength="1"]').length >= FEWEST_CODE_BOXES;
}

function isMasked(field) {
  const masking = getComputedStyle(field).webkitTextSecurity;
  return field.type === 'password' || (Boolean(masking) && masking !== 'none');
}

export function kindOf(field, labels) {
  const words = wordsAbout(field, labels);
  // "Search credit cards" asks for no card.
  const named = !SEARCH_BOX.test(words) && FIELD_WORDS.find(([, pattern]) => pattern.test(words));
  if (named) return named[0];
  if (isCodeBox(field)) return 'otp';
  return isMasked(field) ? 'password' : null;
}
