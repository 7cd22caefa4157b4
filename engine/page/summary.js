// The one summary of a page, which the server's HTML reader and the browser's page script both
// produce. docs/pages.md describes each part. The page script bundles this file.

/** The most characters of each text, and the most items of each list. */
export const SUMMARY_LIMITS = {
  label: 120,
  address: 300,
  text: 3000,
  headings: 8,
  logos: 4,
  buttons: 20,
  fields: 40,
  endpoints: 20,
  links: 100,
};

const COPYRIGHT_MARK = /©|\(c\) ?(?:19|20)\d\d|\bcopyright\b/i;
const BEFORE_COPYRIGHT_MARK = 40;
const LONGEST_READ = 2000;

export const LOGO_HINT = /logo|brand/i;
/** A kit often builds a bot's address from pieces, so this much counts wherever a script holds it. */
export const CHAT_BOT = /api\.telegram\.org\/bot|discord(?:app)?\.com\/api\/(?:v\d+\/)?webhooks/i;

const SENT_TO =
  /(?:\b(?:fetch|sendBeacon|post)\(|\burl\s{0,9}:|["']post["']\s{0,9},)\s{0,9}["'`](https?:\/\/[^"'`\s]+)/gi;
const LINKED_HOST = /^(?:https?:)?\/\/([^/?#:]{1,80})/i;
const LEADS_NOWHERE = /^(?:#?!?$|javascript:)/i;

/** What a summary keeps of a link as written: its host, '/' if it has none, or '' if it is dead. */
export function linkTargetOf(href) {
  const written = href.trim();
  if (LEADS_NOWHERE.test(written)) return '';
  return LINKED_HOST.exec(written)?.[1].toLowerCase() ?? '/';
}

/** The addresses that a script's source sends things to, where it writes them out. */
export function endpointsWrittenIn(code) {
  const endpoints = [
    ...(CHAT_BOT.exec(code) ?? []).map((bot) => `https://${bot}`),
    ...Array.from(code.matchAll(SENT_TO), ([, href]) => href.slice(0, SUMMARY_LIMITS.address)),
  ];
  return [...new Set(endpoints)].slice(0, SUMMARY_LIMITS.endpoints);
}

const textOf = (value, limit = SUMMARY_LIMITS.label) =>
  typeof value === 'string' ? value.slice(0, limit) : '';
const addressOf = (value) => textOf(value, SUMMARY_LIMITS.address);
const countOf = (value) => (Number.isFinite(value) && value > 0 ? value : 0);
const listOf = (value, limit, read = (item) => textOf(item)) =>
  Array.isArray(value) ? value.slice(0, limit).map(read) : [];

const fieldOf = (field) => ({
  type: textOf(field?.type).toLowerCase(),
  name: textOf(field?.name),
  label: textOf(field?.label, 2 * SUMMARY_LIMITS.label),
  autocomplete: textOf(field?.autocomplete),
  boxes: countOf(field?.boxes),
  action: addressOf(field?.action),
});

/** A summary with every part present and within its limit, whatever a page made of it. */
export function wholeSummary(page) {
  const text = textOf(page.text, SUMMARY_LIMITS.text);
  const links = listOf(page.links, SUMMARY_LIMITS.links);
  return {
    title: textOf(page.title),
    siteName: textOf(page.siteName),
    headings: listOf(page.headings, SUMMARY_LIMITS.headings),
    logos: listOf(page.logos, SUMMARY_LIMITS.logos, addressOf),
    copyright: textOf(page.copyright),
    text,
    textLength: Math.max(text.length, countOf(page.textLength)),
    buttons: listOf(page.buttons, SUMMARY_LIMITS.buttons),
    fields: listOf(page.fields, SUMMARY_LIMITS.fields, fieldOf),
    links,
    endpoints: listOf(page.endpoints, SUMMARY_LIMITS.endpoints, addressOf),
    behaviours: listOf(page.behaviours, SUMMARY_LIMITS.endpoints),
    shownAddress: addressOf(page.shownAddress),
  };
}

/** A line from just before its copyright mark, where the owner's name may stand; else ''. */
export function copyrightNoticeIn(line) {
  const markAt = line.search(COPYRIGHT_MARK);
  return markAt < 0 ? '' : line.slice(Math.max(0, markAt - BEFORE_COPYRIGHT_MARK));
}

// Single spaces are left alone, since replacing each with itself is most of the cost.
export const squeeze = (text) => text.trim().replace(/\s{2,}|[^\S ]/g, ' ');

/** A label's worth of a text. */
export const tidy = (text) => squeeze(text.slice(0, LONGEST_READ)).slice(0, SUMMARY_LIMITS.label);
