import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES } from '../../../engine/vocabulary.js';
import { textsIn } from '../../texts/texts.js';

function flatten(group, prefix = '') {
  return Object.entries(group).flatMap(([name, value]) => {
    if (typeof value === 'object') return flatten(value, `${prefix}${name}.`);
    return [[prefix + name, typeof value === 'function' ? value('{1}', '{2}') : value]];
  });
}

const shapeOf = (texts) => texts.map(([key, text]) => [key, text.match(/\{\d\}/g)?.sort()]);

for (const language of LANGUAGES.filter((code) => code !== 'en')) {
  test(`${language} translates every text and keeps its values`, () => {
    const texts = flatten(textsIn(language));
    assert.deepEqual(shapeOf(texts), shapeOf(flatten(textsIn('en'))));
    for (const [key, text] of texts) assert.match(text, /[\u0900-\u0cff]/, key);
  });
}
