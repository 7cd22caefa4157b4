// The engine's page summary, of the page as it is drawn now. docs/pages.md describes each part.

import {
  copyrightNoticeIn,
  endpointsWrittenIn,
  linkTargetOf,
  LOGO_HINT,
  squeeze,
  SUMMARY_LIMITS,
  wholeSummary,
} from '@engine';

import { addressDrawnIn } from './address-bar';
import { behavioursSeen, endpointsSeen, textOfDialogs } from './behaviours';
import { attempt } from './bridge';
import {
  attributeOf,
  builtIn,
  findAll,
  findTags,
  firstOf,
  isShown,
  joined,
  matches,
  textOf,
  topOf,
} from './dom';
import { fieldsIn } from './fields';
import { keypadsIn } from './keypad';
import { allRoots } from './roots';
import { shownTextIn, wholeTextOf } from './shown-text';

const OTHER_BUTTONS =
  '[role="button"]:not(button), [type="submit"]:not(button), input[type="button"], a.btn';
const DIALOGS = 'dialog[open], [role="dialog"], [role="alertdialog"]';
const STYLED_LOGOS = '[class*="logo" i]:not(img), [id*="logo" i]:not(img)';
const LONGEST_DIALOG = 1000;
const MOST_IMAGES = 60;
const MOST_SCRIPTS = 50;
const LONGEST_SCRIPT = 20_000;

/** The last one is the page's own; earlier ones belong to its pictures and quotations. */
function copyrightIn(text) {
  const line = text.split('\n').reverse().find(copyrightNoticeIn) ?? '';
  return squeeze(copyrightNoticeIn(line));
}

const shownAtTop = (root, selector, count) =>
  firstOf(topOf(root), count, (element) => matches(element, selector) && isShown(element));

const fileNameOf = (source) =>
  source.startsWith('data:') ? '' : source.split(/[?#]/, 1)[0].split('/').pop();

function imageLogosIn(root) {
  const nameOf = (image) => joined([image.alt, fileNameOf(image.currentSrc || image.src)]);
  return firstOf(findTags(root, 'img'), MOST_IMAGES)
    .filter((image, index) => !index || LOGO_HINT.test(nameOf(image) + image.id + image.className))
    .map(nameOf);
}

/** Logos that are a background picture or a drawing. */
function styledLogosIn(root) {
  return shownAtTop(root, STYLED_LOGOS, SUMMARY_LIMITS.logos).map((element) => {
    const picture = /url\("(.*?)"\)/.exec(getComputedStyle(element).backgroundImage)?.[1] ?? '';
    return joined([attributeOf(element, 'aria-label'), fileNameOf(picture)]);
  });
}

function endpointsWritten(root) {
  const scripts = firstOf(findTags(root, 'script'), MOST_SCRIPTS, ({ src }) => !src);
  const code = scripts.map(({ textContent }) => textContent.slice(0, LONGEST_SCRIPT));
  return endpointsWrittenIn(code.join('\n'));
}

const dialogText = (dialog) => shownTextIn(dialog).opening.slice(0, LONGEST_DIALOG);

function buttonsIn(root) {
  const buttons = firstOf(findTags(root, 'button'), SUMMARY_LIMITS.buttons);
  return [...shownAtTop(root, OTHER_BUTTONS, SUMMARY_LIMITS.buttons), ...buttons].map((button) =>
    button.localName === 'input' ? attributeOf(button, 'value') : textOf(button),
  );
}

/** These go first, so that cutting the list short does not lose them. */
const looksSecret = ({ type, boxes }) => type === 'password' || type === 'keypad' || boxes > 1;

export function summarise() {
  const roots = allRoots();
  const gather = (read) => roots.flatMap((root) => attempt(() => read(root), [])).filter(Boolean);
  const shown = (selector, count, read) =>
    gather((root) => firstOf(findAll(root, selector), count).map(read));

  const texts = gather(shownTextIn);
  const opening = texts.map((each) => each.opening).join('\n');
  // What stands in front of a long page is read first.
  const inFront = [textOfDialogs(), ...shown(DIALOGS, 2, dialogText)];
  const text = squeeze([...inFront, opening].join(' '));
  const fields = [...gather((root) => fieldsIn(root, SUMMARY_LIMITS.fields)), ...gather(keypadsIn)];
  const siteName = (root) =>
    builtIn(root, 'head')?.querySelector('meta[property="og:site_name"]')?.content;
  const links = (root) =>
    firstOf(findTags(root, 'a'), SUMMARY_LIMITS.links, (link) => link.hasAttribute('href'));
  return wholeSummary({
    title: gather((root) => builtIn(root, 'title'))[0],
    siteName: gather(siteName)[0],
    headings: shown('h1, h2', SUMMARY_LIMITS.headings, textOf),
    logos: [...gather(imageLogosIn), ...gather(styledLogosIn)],
    copyright: texts.map(({ foot }) => attempt(() => copyrightIn(foot))).find(Boolean),
    shownAddress: gather((root) => addressDrawnIn(root, opening))[0],
    text,
    textLength: texts.reduce((sum, { length }) => sum + length, 0),
    buttons: gather(buttonsIn),
    fields: fields.sort((one, other) => looksSecret(other) - looksSecret(one)),
    links: gather(links).map((link) => linkTargetOf(attributeOf(link, 'href'))),
    endpoints: [...new Set([...gather(endpointsWritten), ...endpointsSeen()])],
    behaviours: behavioursSeen(
      () => opening + gather((root) => wholeTextOf(builtIn(root, 'body'))),
    ),
  });
}
