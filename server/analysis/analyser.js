import { judgeEmail } from '../../engine/judge-email.js';
import { judgeLink } from '../../engine/judge-link.js';

/** Turns a normalised link or email address into a Judgement. */
export function createAnalyser() {
  return {
    analyse: async ({ type, target }) =>
      type === 'email' ? judgeEmail(target) : judgeLink(target),
    close: async () => {},
  };
}
