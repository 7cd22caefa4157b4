import * as locales from '../locales/index.js';

/** `{ name, nameInEnglish, script, order }` */
export const aboutLanguage = (language) => locales[language].about;

export const LANGUAGES = Object.keys(locales).sort(
  (one, other) => aboutLanguage(one).order - aboutLanguage(other).order,
);

/** The words of the sign-in page, its mail and the command. */
export const serverTexts = (language) => locales[language].server;

const PLACEHOLDER = /%\{(\w+)\}/;
const piecesByTemplate = new Map();
const catalogues = new Map();

/** A language's texts for verdicts, from all of its areas, by section and then key. */
function catalogueOf(language) {
  if (!catalogues.has(language)) {
    const catalogue = new Map();
    for (const [section, byKey] of locales[language].verdicts.flatMap(Object.entries)) {
      catalogue.set(
        section,
        new Map([...(catalogue.get(section) ?? []), ...Object.entries(byKey)]),
      );
    }
    catalogues.set(language, catalogue);
  }
  return catalogues.get(language);
}

/** The template under `section` and `key`; undefined if this release lacks it. */
export const templateOf = (section, key, language) =>
  catalogueOf(LANGUAGES.includes(language) ? language : 'en')
    .get(section)
    ?.get(key);

/** The template with its `%{name}`s replaced; undefined if a value is missing. */
export function fill(template, values) {
  if (!piecesByTemplate.has(template)) piecesByTemplate.set(template, template.split(PLACEHOLDER));
  // Splitting on a capture leaves the placeholders' names at the odd positions.
  const pieces = piecesByTemplate.get(template);
  let text = pieces[0];
  for (let at = 1; at < pieces.length; at += 2) {
    const value = values[pieces[at]];
    if (value == null) return undefined;
    text += `${value}${pieces[at + 1]}`;
  }
  return text;
}

/**
 * What was found, what it means and what to do; undefined for a key that this release lacks, or
 * without the values that it needs. `reasonValues.tactic` adds a first sentence on what the
 * message does, and `reasonValues.checked` ('address' or 'sender') a last on how little was checked.
 */
export function reasonText(reasonKey, reasonValues, language) {
  const template = templateOf('reasons', reasonKey, language);
  const values = reasonValues ?? {};
  const reason = template && fill(template, values);
  if (!reason) return undefined;
  const opening = 'tactic' in values && templateOf('tactics', values.tactic, language);
  const closing = values.checked && templateOf('closings', values.checked, language);
  return `${opening ? `${opening} ` : ''}${reason}${closing ? ` ${closing}` : ''}`;
}

/** A code from a newer server is shown as its own words. */
export const signalName = (code, language) =>
  templateOf('signals', code, language) ?? code.replace(/-/g, ' ');

export const errorText = (errorCode, language) => templateOf('errors', errorCode, language);
