import {
  copyrightNoticeIn,
  linkTargetOf,
  LOGO_HINT,
  squeeze,
  SUMMARY_LIMITS,
  tidy,
} from '../../../engine/index.js';

const INLINE_TAGS = new Set(
  'abbr b bdi big em font i mark s small span strong sub sup u wbr'.split(' '),
);
const UNSHOWN_TAGS = new Set(
  'script style title textarea select noscript template iframe'.split(' '),
);
const HEADING_TAGS = new Set(['h1', 'h2']);
const BUTTON_INPUT = /^(?:submit|button|image)$/;
const UNTYPED_INPUT = /^(?:hidden|checkbox|radio|reset|file|range|color)$/;
const LOOKS_LIKE_BUTTON = /\bbtn|button/i;

const joined = (parts, by) => parts.filter(Boolean).map(tidy).join(by);

/** Handlers for walkHtml, and `finish`, which gives the page's summary (docs/pages.md). */
export function createSummariser() {
  const page = {
    title: '',
    siteName: '',
    headings: [],
    logos: [],
    copyright: '',
    text: '',
    textLength: 0,
    buttons: [],
    fields: [],
    links: [],
  };
  const labelsById = new Map();
  // Headings, buttons and labels that are still open: `{ text, onEnd }` by tag.
  const gathering = new Map();
  let [line, lineBefore, unshownTag, unshownText, action] = ['', '', '', '', ''];
  let isFirstImage = true;
  let boxRow = null;

  // Most of a long page comes after its lists are full, and is then passed over cheaply.
  const hasRoom = (list) => page[list].length < SUMMARY_LIMITS[list];

  function keepText(list, text) {
    const tidied = hasRoom(list) && tidy(text);
    if (tidied) page[list].push(tidied);
  }

  const gather = (tag, onEnd) => gathering.set(tag, { text: '', onEnd });

  function gatherFor(list, tag) {
    if (hasRoom(list)) gather(tag, (text) => keepText(list, text));
  }

  function endLine() {
    const text = squeeze(line);
    line = '';
    if (!text) return;
    lineBefore = text;
    boxRow = null;
    page.textLength += text.length + 1;
    if (page.text.length < SUMMARY_LIMITS.text) page.text += `${text} `;
    for (const each of gathering.values()) {
      if (each.text.length < SUMMARY_LIMITS.label) each.text += `${text} `;
    }
    // The last one is the page's own; earlier ones belong to its pictures and quotations.
    const notice = copyrightNoticeIn(text);
    if (notice) page.copyright = tidy(notice);
  }

  function noteField(type, attributes) {
    const { name, id, placeholder, title, autocomplete = '', maxlength } = attributes;
    const isBox = maxlength === '1' || (!placeholder && /^(?:number|tel)$/.test(type));
    if (isBox && boxRow) {
      boxRow.boxes += 1;
      return;
    }
    if (!hasRoom('fields')) return;
    const field = {
      type,
      name: joined([name, id], ' | '),
      label: joined([placeholder, attributes['aria-label'], title], ' | '),
      autocomplete: tidy(autocomplete),
      boxes: 1,
      action,
      id,
      before: lineBefore.length < SUMMARY_LIMITS.label ? lineBefore : '',
    };
    page.fields.push(field);
    boxRow = isBox ? field : null;
    lineBefore = '';
  }

  function noteImage({ src = '', alt = '', id = '', class: className = '' }) {
    if (!hasRoom('logos') || !(isFirstImage || LOGO_HINT.test(src + alt + id + className))) return;
    const fileName = src.startsWith('data:') ? '' : src.split(/[?#]/, 1)[0].split('/').at(-1);
    if (isFirstImage || LOGO_HINT.test(`${fileName} ${alt} ${id} ${className}`)) {
      keepText('logos', joined([alt, fileName], ' | '));
    }
    isFirstImage = false;
  }

  function onOpen(tag, attributes) {
    // Browsers end a list of options at the next field.
    if (unshownTag === 'select' && tag === 'input') unshownTag = '';
    if (unshownTag || INLINE_TAGS.has(tag)) return;
    if (line) endLine();
    if (UNSHOWN_TAGS.has(tag)) [unshownTag, unshownText] = [tag, ''];
    if (tag === 'a') {
      if (attributes.href !== undefined && hasRoom('links'))
        page.links.push(linkTargetOf(attributes.href));
      if (LOOKS_LIKE_BUTTON.test(attributes.class ?? '')) gatherFor('buttons', tag);
    } else if (tag === 'input') {
      const type = attributes.type?.trim().toLowerCase() || 'text';
      if (BUTTON_INPUT.test(type)) keepText('buttons', attributes.value ?? attributes.alt ?? '');
      else if (!UNTYPED_INPUT.test(type)) noteField(type, attributes);
    } else if (tag === 'textarea') noteField(tag, attributes);
    else if (tag === 'img') noteImage(attributes);
    else if (tag === 'button') gatherFor('buttons', tag);
    else if (HEADING_TAGS.has(tag)) gatherFor('headings', tag);
    else if (tag === 'label' && attributes.for) {
      gather(tag, (text) => labelsById.set(attributes.for, text));
    } else if (tag === 'form') {
      action = attributes.action?.trim().slice(0, SUMMARY_LIMITS.address) ?? '';
    } else if (tag === 'meta' && attributes.property === 'og:site_name') {
      page.siteName = tidy(attributes.content ?? '');
    }
  }

  function onClose(tag) {
    if (unshownTag) {
      if (tag !== unshownTag) return;
      if (tag === 'title') page.title ||= tidy(unshownText);
      unshownTag = '';
    }
    if (INLINE_TAGS.has(tag)) return;
    if (line) endLine();
    if (tag === 'form') action = '';
    gathering.get(tag)?.onEnd(gathering.get(tag).text);
    gathering.delete(tag);
  }

  function onText(text) {
    if (!unshownTag) line += text;
    else if (unshownTag === 'title') unshownText += text;
  }

  function finish() {
    endLine();
    const fields = page.fields.map(({ id, before, label, ...field }) => ({
      ...field,
      label: joined([labelsById.get(id) ?? before, label], ' | '),
    }));
    return { ...page, text: page.text.slice(0, SUMMARY_LIMITS.text).trim(), fields };
  }

  return { onOpen, onClose, onText, finish };
}
