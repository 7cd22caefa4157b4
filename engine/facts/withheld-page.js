// A page that we were sent, but that is not the one which a person would see.

import { wholeSummary } from '../page/summary.js';

// Less than a sentence or two.
const LEAST_TEXT = 100;
const MOST_TEXT_OF_A_GATE = 800;
const GATE_HEADING =
  /^\W*(?:just a moment|one moment(?:, please)?|attention required|security check|access denied|please wait|(?:re|h)?captcha|ddos[\w -]*)\W*(?:$|\|)/i;
const GATE_WORDS =
  /checking (?:your browser|if the site)|(?:you are|you.re|are you|i.m|i am) (?:not )?(?:a )?(?:human|robot|bot)\b|(?:human|bot) verification|(?:enable|turn on) (?:javascript|cookies)|(?:complete|solve) the (?:captcha|security check)/i;

/**
 * Whether a hop's page is empty, is a gate against robots, leaves its content to scripts or frames
 * (`isDrawnLater`) or came encoded inside a script (`isDisguised`).
 */
export function isWithheld({ page, isDrawnLater, isDisguised }) {
  if (isDisguised) return true;
  if (!page) return false;
  const { title, headings, text, textLength, fields } = wholeSummary(page);
  if (textLength > MOST_TEXT_OF_A_GATE) return false;
  const labels = [title, ...headings];
  // A sign-in form may well have a box for proving that one is human.
  const opening = fields.length === 0 ? text.slice(0, 2 * LEAST_TEXT) : '';
  if (labels.some((label) => GATE_HEADING.test(label))) return true;
  if (GATE_WORDS.test([...labels, opening].join(' '))) return true;
  return fields.length === 0 && textLength < (isDrawnLater ? LEAST_TEXT : 1);
}
