import * as enJourney from '../journey/locales/en.js';
import * as hiJourney from '../journey/locales/hi.js';
import * as knJourney from '../journey/locales/kn.js';
import * as taJourney from '../journey/locales/ta.js';
import * as teJourney from '../journey/locales/te.js';
import * as en from './locales/en.js';
import * as hi from './locales/hi.js';
import * as kn from './locales/kn.js';
import * as ta from './locales/ta.js';
import * as te from './locales/te.js';

const catalogue = (address, journey) => ({
  reasons: { ...address.reasons, ...journey.reasons },
  signals: { ...address.signals, ...journey.signals },
  closings: address.closings,
  errors: address.errors,
});

const CATALOGUES = new Map([
  ['en', catalogue(en, enJourney)],
  ['hi', catalogue(hi, hiJourney)],
  ['ta', catalogue(ta, taJourney)],
  ['te', catalogue(te, teJourney)],
  ['kn', catalogue(kn, knJourney)],
]);
const PLACEHOLDER = /%\{(\w+)\}/;
const piecesByTemplate = new Map();

function lookUp(section, key, language) {
  const texts = (CATALOGUES.get(language) ?? CATALOGUES.get('en'))[section];
  return typeof texts[key] === 'string' ? texts[key] : undefined;
}

function fill(template, values) {
  if (!piecesByTemplate.has(template)) piecesByTemplate.set(template, template.split(PLACEHOLDER));
  // Splitting on a capture leaves the placeholders' names at the odd positions.
  const pieces = piecesByTemplate.get(template);
  let text = pieces[0];
  for (let at = 1; at < pieces.length; at += 2)
    text += `${values[pieces[at]] ?? ''}${pieces[at + 1]}`;
  return text;
}

/**
 * What was found, what it means and what to do; undefined for a key that this release lacks.
 * `reasonValues.checked` ('address' or 'sender') adds a last sentence on how little was checked.
 */
export function reasonText(reasonKey, reasonValues, language) {
  const template = lookUp('reasons', reasonKey, language);
  if (template === undefined) return undefined;
  const reason = fill(template, reasonValues ?? {});
  const closing = lookUp('closings', reasonValues?.checked, language);
  return closing === undefined ? reason : `${reason} ${closing}`;
}

/** A code from a newer server is shown as its own words. */
export const signalName = (code, language) =>
  lookUp('signals', code, language) ?? code.replace(/-/g, ' ');

export const errorText = (errorCode, language) => lookUp('errors', errorCode, language);
