// A kit draws an address bar of its own, with the real site's name in it, under ours.

import { attributeOf, findTags, firstOf, isShown, parentOf } from './dom';

// A line with only an address, and perhaps a padlock, arrows or the word "Secure".
const ADDRESS_ALONE =
  /^(?:[^\w\n\u00c0-\u1fff]|secure\b){0,12}?(https:\/\/)?((?:[a-z\d-]+\.)+[a-z]{2,})(?:\/\S*)?[^\w\n\u00c0-\u1fff]{0,12}$/gim;
const PADLOCK = /🔒|🔐|🔏|(?<![a-z])(?:pad)?lock|\bssl\b/i;
// An address that is quoted or linked to is the page's subject, and not its claim.
const QUOTED = 'a[href], pre, code, blockquote, cite, li, td, footer';
const TOP_OF_PAGE = 64;
const MOST_TEXT_NODES = 300;
const LONGEST_BAR = 4000;

const isOwn = (host) => `.${location.hostname}`.endsWith(`.${host.replace(/^www\./, '')}`);

function elementShowing(host, root) {
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let count = 0; count < MOST_TEXT_NODES && walker.nextNode(); count += 1) {
    const { data, parentElement } = walker.currentNode;
    if (data.includes(host) && isShown(parentElement)) return parentElement;
  }
  return null;
}

function looksLikeBar(element, hasScheme) {
  if (!element || element.closest(QUOTED)) return false;
  const around = parentOf(element).innerHTML ?? '';
  const markup = around.length < LONGEST_BAR ? around : element.outerHTML;
  const isAtTop = element.getBoundingClientRect().top + scrollY < TOP_OF_PAGE;
  const hasPadlock = PADLOCK.test(markup);
  return hasScheme ? isAtTop || hasPadlock : isAtTop && hasPadlock;
}

/** The host in a drawn address bar, or ''. `shownText` is the page's, line by line. */
export function addressDrawnIn(root, shownText) {
  const fixedFields = firstOf(findTags(root, 'input'), 4).filter(
    (field) => field.readOnly || field.disabled,
  );
  const places = [
    [shownText, (host) => elementShowing(host, root)],
    ...fixedFields.map((field) => [attributeOf(field, 'value'), () => field]),
  ];
  for (const [text, elementOf] of places) {
    for (const [, scheme, host] of Array.from(text.matchAll(ADDRESS_ALONE)).slice(0, 3)) {
      if (!isOwn(host) && looksLikeBar(elementOf(host), Boolean(scheme))) return host;
    }
  }
  return '';
}
