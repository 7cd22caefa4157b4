import { impersonation } from '../link/impersonation.js';

const SENDER_REASONS = { lookalike: 'lookalike-sender', 'borrowed-name': 'borrowed-name-sender' };

/** The test that a link's host gets, with advice about mail. */
export function senderImpersonation(subject) {
  const finding = impersonation(subject);
  if (finding === null) return null;
  return {
    ...finding,
    points: 0,
    unknown: 'brand-mention-sender',
    risky: SENDER_REASONS[finding.risky],
  };
}
