import { LANGUAGES, SCAN_SOURCES, SCAN_TYPES } from '../../engine/index.js';
import { BRAND_IDS, EVIDENCE_CODES } from '../../engine/judge.js';
import { Refusal } from '../http/refusal.js';
import { objectOf, textMatching } from '../http/schemas.js';
import { spend, UNKNOWN_DELETIONS } from '../limits/rate-limits.js';
import { CURSOR_PATTERN } from './changes.js';
import { clearScans, deleteScan } from './deletion.js';
import { countScans, findScanRow, readFeed } from './history.js';
import { readPhoneTime } from './phone-time.js';
import { runCheck } from './run-check.js';

const DEFAULT_PAGE_SIZE = 200;

const ID = textMatching(/^[\w-]{1,64}$/, 'a UUID, or up to 64 letters, digits and hyphens');
const CURSOR = textMatching(CURSOR_PATTERN, 'a nextCursor that GET /scans gave');
const LIMIT = textMatching(/^([1-9]\d{0,2}|1000)$/, 'a whole number from 1 to 1000');
const TIME = { type: 'string', format: 'date-time', description: 'an ISO 8601 time with a zone' };
// Only codes that the engine knows, so that no words can be sent or stored here.
const EVIDENCE = objectOf(
  {
    findings: { type: 'array', items: { enum: EVIDENCE_CODES }, maxItems: EVIDENCE_CODES.length },
    brand: { enum: BRAND_IDS },
  },
  ['findings'],
);
const CHECK = objectOf(
  {
    target: { type: 'string' },
    type: { enum: SCAN_TYPES },
    source: { enum: SCAN_SOURCES },
    language: { enum: LANGUAGES },
    id: ID,
    evidence: EVIDENCE,
    createdAt: TIME,
    sentAt: TIME,
  },
  ['target', 'type', 'source', 'language'],
);

/** Deleting an id that the server has never seen stores a row, as a check does. */
async function limitUnknownDeletions(db, userId, id) {
  if (await findScanRow(db, { userId, id })) return;
  const retryAfter = await spend(db, UNKNOWN_DELETIONS, userId);
  if (!retryAfter) return;
  const message = `The limit is ${UNKNOWN_DELETIONS.most} deletions of unknown ids a minute. Try again in ${retryAfter} s.`;
  throw new Refusal(429, 'too-many-deletions', message, { retryAfter });
}

export async function scanRoutes(app, services) {
  const { db } = services;

  app.post('/scans/check', { schema: { body: CHECK } }, ({ session, body }) =>
    runCheck(services, session.userId, body),
  );

  app.get(
    '/scans',
    { schema: { querystring: objectOf({ cursor: CURSOR, limit: LIMIT }) } },
    ({ session, query: { cursor, limit = DEFAULT_PAGE_SIZE } }) =>
      readFeed(db, session.userId, { cursor, limit: Number(limit) }),
  );

  app.get(
    '/scans/count',
    { schema: { querystring: objectOf({ before: TIME, sentAt: TIME }, ['before']) } },
    async ({ session, query }) => ({
      count: await countScans(db, session.userId, readPhoneTime(query.before, query.sentAt).time),
    }),
  );

  app.delete(
    '/scans',
    { schema: { querystring: objectOf({ cursor: CURSOR, before: TIME, sentAt: TIME }) } },
    async ({ session, query }, reply) => {
      const before = query.before && readPhoneTime(query.before, query.sentAt).time;
      await clearScans(db, session.userId, { cursor: query.cursor, before });
      return reply.code(204).send();
    },
  );

  app.delete(
    '/scans/:id',
    { schema: { params: objectOf({ id: ID }) } },
    async ({ session, params }, reply) => {
      await limitUnknownDeletions(db, session.userId, params.id);
      await deleteScan(db, session.userId, params.id);
      return reply.code(204).send();
    },
  );
}
