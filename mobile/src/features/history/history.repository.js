import { readableAddress, readInput } from '@engine';

import { withCachedVerdicts } from '@/features/checks/verdict-cache';
import { readAll } from '@/lib/database';

export const PAGE_SIZE = 30;

const FILTER_COLUMNS = ['verdict', 'type', 'source'];
const MATCHES = `normalizedTarget LIKE ? ESCAPE '\\' OR domain LIKE ? ESCAPE '\\'`;
const BEYOND_ASCII = /[^ -~]/;

const folded = (text) => text.normalize('NFC').toLowerCase();

/** Other alphabets are stored in punycode and escapes, in which SQL cannot find part of a word. */
async function targetsThatRead(userId, words) {
  const rows = await readAll(
    `SELECT DISTINCT normalizedTarget AS target FROM scans INDEXED BY scansByTime
     WHERE userId = ? AND (normalizedTarget GLOB '*xn--*' OR normalizedTarget GLOB '*%*')`,
    [userId],
  );
  const targets = rows.map((row) => row.target);
  return targets.filter((target) => folded(readableAddress(target)).includes(folded(words)));
}

/** Matches the text as typed, as a check of it would have been stored, and as a row shows it. */
async function searchCondition(userId, typed) {
  const stored = readInput(typed).target?.replace(/^https?:\/\/|\/$/g, '') ?? typed;
  const patterns = [...new Set([typed, stored])].map(
    (text) => `%${text.replace(/[\\%_]/g, '\\$&')}%`,
  );
  const ways = patterns.map(() => MATCHES);
  const values = patterns.flatMap((pattern) => [pattern, pattern]);
  if (BEYOND_ASCII.test(typed)) {
    ways.push('normalizedTarget IN (SELECT value FROM json_each(?))');
    values.push(JSON.stringify(await targetsThatRead(userId, typed)));
  }
  return { sql: `(${ways.join(' OR ')})`, values };
}

/**
 * The first `pages` pages of a user's scans, newest first, with only what a row shows.
 * `filters` may hold a verdict, a type and a source.
 */
export async function listHistory(userId, { filters = {}, search = '', pages = 1 } = {}) {
  const conditions = FILTER_COLUMNS.filter((column) => filters[column]).map((column) => ({
    sql: `${column} = ?`,
    values: [filters[column]],
  }));
  if (search.trim()) conditions.push(await searchCondition(userId, search.trim()));

  const shown = pages * PAGE_SIZE;
  const rows = await readAll(
    `SELECT id, userId, normalizedTarget, verdict, status, source, createdAt
     FROM scans INDEXED BY scansByTime
     WHERE ${['userId = ?', ...conditions.map(({ sql }) => sql)].join(' AND ')}
     ORDER BY createdAt DESC, id DESC LIMIT ?`,
    [userId, ...conditions.flatMap(({ values }) => values), shown + 1],
  );
  return { scans: await withCachedVerdicts(rows.slice(0, shown)), hasMore: rows.length > shown };
}
