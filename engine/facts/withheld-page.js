// A page that we were sent, but that is not the one which a person would see.

import { wholeSummary } from '../page/summary.js';

// Less than a sentence or two.
const LEAST_TEXT = 100;
const MOST_TEXT_OF_A_GATE = 800;
const GATE =
  /just a moment|one moment|attention required|checking (?:your|the|if)|(?:you are|you.re|are you|i.m) (?:not )?(?:a )?(?:human|robot|bot)\b|human verification|bot verification|security check|ddos|captcha|(?:enable|turn on) (?:javascript|cookies)|access denied/i;

/**
 * Whether a hop's page is empty, is a gate against robots, leaves its content to scripts or frames
 * (`isDrawnLater`) or came encoded inside a script (`isDisguised`).
 */
export function isWithheld({ page, isDrawnLater, isDisguised }) {
  if (isDisguised) return true;
  if (!page) return false;
  const { title, headings, text, textLength, fields } = wholeSummary(page);
  if (textLength > MOST_TEXT_OF_A_GATE) return false;
  const opening = text.slice(0, 2 * LEAST_TEXT);
  if (GATE.test(`${title} ${headings.join(' ')} ${fields.length === 0 ? opening : ''}`))
    return true;
  return fields.length === 0 && textLength < (isDrawnLater ? LEAST_TEXT : 1);
}
