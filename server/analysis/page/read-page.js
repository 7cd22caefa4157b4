import { endpointsWrittenIn } from '../../../engine/index.js';
import { createSummariser } from './summarise-html.js';
import { walkHtml } from './walk-html.js';

const MAX_ITEMS = 20;
const MAX_SCRIPTS = 50;
const MAX_SCRIPT_LENGTH = 120_000;
const RUNS = /^(?:|module|.*(?:java|ecma)script.*)$/i;
const WRITES_CLIPBOARD = /clipboard\.writeText|execCommand\(\s{0,9}["']copy/;

function keep(items, item, limit = MAX_ITEMS) {
  if (items.length < limit) items.push(item);
}

/** The parts of a summary that the page script sees happen, and that we can only read. */
function scriptsDoings(scripts) {
  const code = scripts.join('\n');
  return {
    endpoints: endpointsWrittenIn(code),
    behaviours: WRITES_CLIPBOARD.test(code) ? ['writes-clipboard'] : [],
  };
}

/**
 * What a page says of itself, without running it: its `summary`, and what could send the visitor
 * on. `scripts` are the inline ones and `onload` handlers, `frames` are `{ tag, attributes,
 * isInNoscript }` and `forms` are `{ action }`. Every address is as it was written.
 */
export function readPage(html) {
  const page = { refreshes: [], scripts: [], frames: [], forms: [], externalScripts: 0 };
  const summariser = createSummariser();
  const handlers = [];
  let script;
  let isInNoscript = false;

  function onOpen(tag, attributes) {
    summariser.onOpen(tag, attributes);
    if (attributes.onload) keep(handlers, attributes.onload);
    if (tag === 'script') {
      if (attributes.src) page.externalScripts += 1;
      else if (RUNS.test(attributes.type ?? '')) script = '';
    } else if (tag === 'form') {
      keep(page.forms, { action: attributes.action?.trim() ?? '' });
    } else if (tag === 'iframe' || tag === 'frame') {
      keep(page.frames, { tag, attributes, isInNoscript });
    } else if (tag === 'meta' && attributes['http-equiv']?.toLowerCase() === 'refresh') {
      keep(page.refreshes, { content: attributes.content ?? '', isInNoscript });
    } else if (tag === 'base') {
      page.base ??= attributes.href;
    } else if (tag === 'noscript') {
      isInNoscript = true;
    }
  }

  function onClose(tag) {
    summariser.onClose(tag);
    if (tag === 'noscript') isInNoscript = false;
    if (tag !== 'script' || script === undefined) return;
    keep(page.scripts, script.slice(0, MAX_SCRIPT_LENGTH), MAX_SCRIPTS);
    script = undefined;
  }

  function onText(text) {
    if (script === undefined) summariser.onText(text);
    else script += text;
  }

  walkHtml(html, { onOpen, onClose, onText });
  // They run last, when the functions that they call exist.
  page.scripts.push(...handlers);
  const summary = { ...summariser.finish(), ...scriptsDoings(page.scripts) };
  return { ...page, summary };
}
