import { isIP } from 'node:net';

// The lines of hosts files and Adblock lists, each of which can be told by its own form.

const OWN_NAME = /^(?:localhost(?:\.localdomain)?|local|broadcasthost|ip6-\w+|0\.0\.0\.0)$/i;
const HOST_NAME = /^[^\s/:@]+\.\p{L}[^\s/:@]*$/u;
const ADBLOCK_BLOCK = /^\|\|?([^|^$]+)\^?\|?(?:\$(.*))?$/;
// These still stop the page itself. Any other option narrows a rule to parts of other pages.
const WHOLE_PAGE_OPTION = /^(?:all|doc|document|important|match-case)$/;
// Hiding part of a page, running a script in it, making an exception, or matching a pattern.
const ADBLOCK_OTHER = /^(?:[^\s/|]*(?:#[@?$%]*#|\$@?\$)|@@|\||\/(?!\/))|^[^\s/]+\^/;

function readHostsLine(text) {
  const [first, ...names] = text
    .replace(/#.*/, '')
    .trim()
    .split(/[\s,;]+/);
  const isName = (name) => OWN_NAME.test(name) || HOST_NAME.test(name);
  if (!isIP(first.replace(/%.*/, '')) || names.length === 0 || !names.every(isName)) return null;
  return names.filter((name) => !OWN_NAME.test(name)).map((name) => ({ text: name }));
}

function readAdblockLine(text) {
  const [, address, options] = ADBLOCK_BLOCK.exec(text) ?? [];
  const stopsPage = options?.split(',').every((each) => WHOLE_PAGE_OPTION.test(each)) ?? true;
  if (address && stopsPage && !/.\*/.test(address)) return [{ text: address }];
  return ADBLOCK_OTHER.test(text) ? [{ isOtherRule: true }] : null;
}

/** What such a line lists, as `[{ text }]` or `[{ isOtherRule }]`; null for any other line. */
export function readRule(text) {
  // A table may be drawn with bars too.
  if (/^\|\s|^\|[^|]+\|./.test(text)) return null;
  return /^[\da-f:.]+[\s,;%]/i.test(text) ? readHostsLine(text) : readAdblockLine(text);
}
