import { callAsUser } from '@/features/session/session.api';
import { ApiError, isoTime } from '@/lib/api-client';

// A proxy may answer 200 with other JSON altogether.
const isJudgement = (reply) =>
  Number.isInteger(reply?.phishingScore) &&
  reply.phishingScore >= 0 &&
  reply.phishingScore <= 100 &&
  typeof reply.reason === 'string';

/** Sends only the normalised target: never the fragment, nor the message around a link. */
export async function requestVerdict(scan, language) {
  const { id, userId, type, source, normalizedTarget: target } = scan;
  const [createdAt, sentAt] = [scan.createdAt, Date.now()].map(isoTime);
  const reply = await callAsUser(userId, 'POST', '/scans/check', {
    body: { id, target, type, source, language, createdAt, sentAt },
  });
  if (!isJudgement(reply)) throw new ApiError('refused');
  return reply;
}
