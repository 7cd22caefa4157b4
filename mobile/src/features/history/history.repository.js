import { readInput } from '@engine';

import { readAll } from '@/lib/database';

export const PAGE_SIZE = 30;

const FILTER_COLUMNS = ['verdict', 'type', 'source'];
const MATCHES = `normalizedTarget LIKE ? ESCAPE '\\' OR domain LIKE ? ESCAPE '\\'`;

/** The text as typed and, where it is a whole address, as a check of it would have been stored. */
function searchPatterns(search) {
  const typed = search.trim();
  if (!typed) return [];
  const stored = readInput(typed).target?.replace(/^https?:\/\/|\/$/g, '') ?? typed;
  return [...new Set([typed, stored])].map((text) => `%${text.replace(/[\\%_]/g, '\\$&')}%`);
}

/**
 * The first `pages` pages of a user's scans, newest first, with only what a row shows.
 * `filters` may hold a verdict, a type and a source.
 */
export async function listHistory(userId, { filters = {}, search = '', pages = 1 } = {}) {
  const columns = FILTER_COLUMNS.filter((column) => filters[column]);
  const patterns = searchPatterns(search);
  const conditions = ['userId = ?', ...columns.map((column) => `${column} = ?`)];
  if (patterns.length > 0) conditions.push(`(${patterns.map(() => MATCHES).join(' OR ')})`);

  const shown = pages * PAGE_SIZE;
  const rows = await readAll(
    `SELECT id, userId, normalizedTarget, verdict, status, source, createdAt
     FROM scans INDEXED BY scansByTime WHERE ${conditions.join(' AND ')}
     ORDER BY createdAt DESC, id DESC LIMIT ?`,
    [
      userId,
      ...columns.map((column) => filters[column]),
      ...patterns.flatMap((pattern) => [pattern, pattern]),
      shown + 1,
    ],
  );
  return { scans: rows.slice(0, shown), hasMore: rows.length > shown };
}
