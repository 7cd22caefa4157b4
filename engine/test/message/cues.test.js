import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as locales from '../../../locales/index.js';
import { findCues, meets } from '../../message/cues.js';
import { wordsOf } from '../../message/words.js';

test('every phrase is a cue that English has, and is found when it is written', () => {
  for (const { messageCues } of Object.values(locales)) {
    for (const [cue, list] of Object.entries(messageCues)) {
      assert.ok(cue in locales.en.messageCues, cue);
      for (const phrase of list.split(/,\s+/)) {
        const { words } = wordsOf(
          phrase.replace('#sum', '5000').replace(/#/g, '5').replace('*', ''),
        );
        assert.ok(findCues(words).has(cue), `${cue}: ${phrase}`);
      }
    }
  }
});

test('a pattern counts words on both sides, and a minus forbids', () => {
  const cues = new Map(Object.entries({ one: [10, 30], two: [7], three: [12] }));
  const met = ['one two:3', 'one two', 'one -three:2', 'one two:3 -three:1', 'one -four'];
  const unmet = ['one two:2', 'four', 'one four', 'one two:3 -three:2', 'one -two'];
  assert.deepEqual(
    [...met, ...unmet].filter((pattern) => meets(cues, [pattern])),
    met,
  );
});
