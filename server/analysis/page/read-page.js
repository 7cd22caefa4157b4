import { walkHtml } from './walk-html.js';

const MAX_LABEL_LENGTH = 300;
const MAX_ITEMS = 20;
const UNTYPED_INPUTS = /^(button|checkbox|file|hidden|image|radio|reset|submit)$/i;
const PASSWORD_FIELD = /pass ?(word|wd|code)|\b(pwd|mpin)\b|\b(atm|upi) ?pin/;
const CARD_FIELD = /\b(cvv|cvc)|\bcc (number|csc)\b|\b(credit|debit|atm) ?card ?(no\b|num)/;
const SCRIPT_REDIRECT =
  /\blocation(?:(?:\.href)?\s{0,9}=|\.(?:replace|assign)\()\s{0,9}(["'`])(https?:[^"'`\s]+)\1/;
// A page that does nothing but pass the visitor on shows a line of text and runs a line of script.
const MAX_FORWARDER_TEXT = 200;
const MAX_FORWARDER_SCRIPT = 1000;

function secretAskedBy({ type = '', name, id, autocomplete, placeholder }) {
  if (UNTYPED_INPUTS.test(type)) return null;
  const description = [name, id, autocomplete, placeholder]
    .join(' / ')
    .slice(0, MAX_LABEL_LENGTH)
    .replace(/[-_]|(?<=[a-z])(?=[A-Z])/g, ' ')
    .toLowerCase();
  if (CARD_FIELD.test(description)) return 'card';
  return type.toLowerCase() === 'password' || PASSWORD_FIELD.test(description) ? 'password' : null;
}

const tidy = (text) => text.replace(/\s+/g, ' ').trim().slice(0, MAX_LABEL_LENGTH);

function keep(items, item) {
  if (items.length < MAX_ITEMS) items.push(item);
}

/**
 * What a page says of itself, without running it. `forms` are those that ask for a secret, as
 * `{ asksFor, action }`. `base`, `action` and `scriptRedirect` are addresses as they were written.
 */
export function readPage(html) {
  const page = { title: undefined, headings: [], forms: [], refreshes: [] };
  const texts = { title: '', h1: '', script: '', style: '' };
  let openTextTag, form, scriptRedirect;
  let isInNoscript = false;
  let shownLength = 0;

  function onOpen(tag, attributes) {
    if (Object.hasOwn(texts, tag)) {
      openTextTag = tag;
      texts[tag] = '';
    } else if (tag === 'form') {
      form = { action: attributes.action?.trim() ?? '' };
    } else if (tag === 'input') {
      noteSecret(secretAskedBy(attributes));
    } else if (tag === 'meta' && attributes['http-equiv']?.toLowerCase() === 'refresh') {
      keep(page.refreshes, { content: attributes.content ?? '', isInNoscript });
    } else if (tag === 'base') {
      page.base ??= attributes.href;
    } else if (tag === 'noscript') {
      isInNoscript = true;
    }
  }

  function noteSecret(asksFor) {
    if (!asksFor) return;
    // The start of an address is enough to say whose it is.
    const action = form?.action.slice(0, MAX_LABEL_LENGTH) ?? '';
    const isNoted = page.forms.some((seen) => seen.asksFor === asksFor && seen.action === action);
    if (!isNoted) keep(page.forms, { asksFor, action });
  }

  function onClose(tag) {
    if (tag === 'form') form = undefined;
    if (tag === 'noscript') isInNoscript = false;
    if (tag !== openTextTag) return;
    openTextTag = undefined;
    if (tag === 'title') page.title ??= tidy(texts.title);
    if (tag === 'h1') keep(page.headings, tidy(texts.h1));
    if (tag === 'script' && texts.script.length <= MAX_FORWARDER_SCRIPT) {
      scriptRedirect ??= SCRIPT_REDIRECT.exec(texts.script)?.[2].replaceAll('\\/', '/');
    }
  }

  function onText(text) {
    if (openTextTag) texts[openTextTag] += text;
    if (!openTextTag || openTextTag === 'h1') shownLength += text.trim().length;
  }

  walkHtml(html, { onOpen, onClose, onText });
  return {
    ...page,
    title: page.title ?? '',
    scriptRedirect: shownLength <= MAX_FORWARDER_TEXT ? scriptRedirect : undefined,
  };
}
