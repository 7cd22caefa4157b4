import { SCAN_SOURCES, VERDICTS } from '@engine';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';

import { readAll, readOne } from '@/lib/database';

import { nameFlaggedSites, RISKY_LINKS } from './flagged-sites';

const CHART_DAYS = 30;
const TOP_DOMAINS = 5;

// Pending and failed scans have no verdict, which keeps them out of every figure.
const SCANS = 'FROM scans INDEXED BY scansByVerdict WHERE userId = $userId';
// A link that is checked again is still one link.
const LINKS = 'count(DISTINCT normalizedTarget) AS count';

const countsByVerdict = (condition) =>
  VERDICTS.map(
    (verdict) =>
      `(SELECT count(*) ${SCANS} AND verdict = '${verdict}' AND ${condition}) AS ${verdict}`,
  );

const countVerdicts = (user) => readOne(`SELECT ${countsByVerdict('true')}`, user);

function countSources(user) {
  const counts = SCAN_SOURCES.map(
    (name) => `count(*) FILTER (WHERE source = '${name}') AS ${name}`,
  );
  return readOne(`SELECT ${counts} ${SCANS} AND verdict IS NOT NULL`, user);
}

async function countRiskyThisMonth(user, now) {
  const start = startOfMonth(now);
  const { count } = await readOne(
    `SELECT ${LINKS} ${RISKY_LINKS} AND createdAt >= $start AND createdAt < $end`,
    { ...user, $start: start.getTime(), $end: addMonths(start, 1).getTime() },
  );
  return count;
}

/** The days are the phone's own, which are not all 24 hours long. */
function countDays(user, now) {
  const midnight = (daysFromNow) => startOfDay(addDays(now, daysFromNow)).getTime();
  const spans = Array.from({ length: CHART_DAYS }, (_, index) => {
    const daysFromNow = index + 1 - CHART_DAYS;
    return [midnight(daysFromNow), midnight(daysFromNow + 1)];
  });
  const isThatDay = 'createdAt >= span.value ->> 0 AND createdAt < span.value ->> 1';
  return readAll(
    `SELECT span.value ->> 0 AS date, ${countsByVerdict(isThatDay)}
     FROM json_each($spans) AS span ORDER BY span.key`,
    { ...user, $spans: JSON.stringify(spans) },
  );
}

/** Null if the sites cannot be named, as in a web build that is offline before its model has come. */
async function listTopDomains(user) {
  try {
    await nameFlaggedSites(user.$userId);
  } catch {
    return null;
  }
  return readAll(
    `SELECT site AS domain, ${LINKS} ${RISKY_LINKS} AND site <> ''
     GROUP BY site ORDER BY count DESC, max(createdAt) DESC LIMIT ${TOP_DOMAINS}`,
    user,
  );
}

/**
 * The Dashboard's five figures, and whether there are any checks at all. Each of `days` is
 * `{ date, safe, unknown, risky }`, oldest first.
 */
export async function readInsights(userId, now = Date.now()) {
  const user = { $userId: userId };
  const [totals, riskyThisMonth, days, topDomains, sources, anyScan] = await Promise.all([
    countVerdicts(user),
    countRiskyThisMonth(user, now),
    countDays(user, now),
    listTopDomains(user),
    countSources(user),
    readOne(`SELECT 1 ${SCANS} LIMIT 1`, user),
  ]);
  return { totals, riskyThisMonth, days, topDomains, sources, hasChecks: Boolean(anyScan) };
}
