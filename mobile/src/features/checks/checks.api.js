import { callAsUser } from '@/features/session/session.api';
import { ApiError, isoTime } from '@/lib/api-client';

// A proxy may answer 200 with other JSON altogether.
const isJudgement = (reply) =>
  Number.isInteger(reply?.phishingScore) &&
  reply.phishingScore >= 0 &&
  reply.phishingScore <= 100 &&
  typeof reply.reason === 'string';

/** Sends the normalised target and the codes of what was found: never the fragment, nor words. */
export async function requestVerdict(scan, language) {
  const { id, userId, type, source, normalizedTarget: target, evidence } = scan;
  const [createdAt, sentAt] = [scan.createdAt, Date.now()].map(isoTime);
  const reply = await callAsUser(userId, 'POST', '/scans/check', {
    body: { id, target, type, source, language, createdAt, sentAt, evidence },
  });
  if (!isJudgement(reply)) throw new ApiError('refused');
  return reply;
}
