import { SCAN_SOURCES, VERDICTS } from '@engine';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';

import { readAll, readOne } from '@/lib/database';

const CHART_DAYS = 30;
const TOP_DOMAINS = 5;

// Pending and failed scans have no verdict, which keeps them out of every figure.
const SCANS = 'FROM scans INDEXED BY scansByVerdict WHERE userId = $userId';
// Links only: one scammer's free mailbox must not list the mail provider as a flagged domain.
const RISKY_LINKS = `${SCANS} AND verdict = 'risky' AND type = 'url'`;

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
    `SELECT count(*) AS count ${RISKY_LINKS} AND createdAt >= $start AND createdAt < $end`,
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

const listTopDomains = (user) =>
  readAll(
    `SELECT domain, count(*) AS count ${RISKY_LINKS} AND domain IS NOT NULL
     GROUP BY domain ORDER BY count DESC, max(createdAt) DESC LIMIT ${TOP_DOMAINS}`,
    user,
  );

/** The Dashboard's five figures. Each of `days` is `{ date, safe, unknown, risky }`, oldest first. */
export async function readInsights(userId, now = Date.now()) {
  const user = { $userId: userId };
  const [totals, riskyThisMonth, days, topDomains, sources] = await Promise.all([
    countVerdicts(user),
    countRiskyThisMonth(user, now),
    countDays(user, now),
    listTopDomains(user),
    countSources(user),
  ]);
  return { totals, riskyThisMonth, days, topDomains, sources };
}
