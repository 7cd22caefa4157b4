import { basename } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { EMPTY_TRUSTED_MS } from './blocklist.js';
import { FINGERPRINT_COUNT, fingerprintsOfPage, hostFingerprint } from './fingerprints.js';
import { readEntry } from './read-entry.js';
import { readList } from './read-list.js';

// Many short reads and writes, in index order, so that a running server's own get their turn.
const RANGES = 64;
const BATCH_SIZE = 5000;
const FILE_PROBLEMS = {
  EACCES: 'you may not read it',
  EISDIR: 'it is a folder',
  ENOENT: 'there is no such file',
};

export const listNameFor = (filePath) => basename(filePath).replace(/\.gz$/i, '');

function fingerprintsOf(text) {
  const { address, isWholeHost } = readEntry(text) ?? {};
  if (!address) return null;
  return isWholeHost
    ? { entry: hostFingerprint(address.host), guides: [] }
    : fingerprintsOfPage(address);
}

async function readFingerprints(filePath) {
  const list = { entries: [], others: [], skipped: 0, firstSkippedLine: undefined };
  const unreadLines = [];
  for (const { text, orElse, isOtherRule, line } of await readList(filePath)) {
    const read = isOtherRule ? null : fingerprintsOf(text);
    if (read) {
      const other = orElse && fingerprintsOf(orElse);
      list.entries.push(read.entry);
      list.others.push(...read.guides, ...(other ? [other.entry, ...other.guides] : []));
    } else {
      list.skipped += 1;
      list.firstSkippedLine ??= line;
      if (!isOtherRule) unreadLines.push(line);
    }
  }
  if (list.entries.length === 0) throw new Error('it holds no web addresses');
  if (unreadLines.length > list.entries.length) {
    throw new Error(`most of its lines, from line ${unreadLines[0]}, are not web addresses`);
  }
  return list;
}

/** Groups fingerprints by the range of the index in which they lie. */
function byRange(fingerprints) {
  const ranges = Array.from({ length: RANGES }, () => []);
  for (const each of fingerprints)
    ranges[Math.floor(each / (FINGERPRINT_COUNT / RANGES))].push(each);
  return ranges;
}

async function inBatches(fingerprints, write) {
  for (let start = 0; start < fingerprints.length; start += BATCH_SIZE) {
    await write(fingerprints.slice(start, start + BATCH_SIZE));
  }
}

/** Makes the list hold just these fingerprints. Counts the `entries` that are new and that stay. */
async function replaceContents(db, listId, { entries = [], others = [] }) {
  // These are integers that we made, and binding each one would take most of an import's time.
  const insert = (batch) => {
    const rows = sql.raw(batch.map((each) => `(${each},${listId})`).join());
    return sql`insert into blocklist_entries values ${rows} on conflict do nothing`.execute(db);
  };
  const remove = (batch) =>
    sql`
      delete from blocklist_entries where list_id = ${listId} and fingerprint in (${sql.raw(batch.join())})
    `.execute(db);

  const counts = { added: 0, kept: 0 };
  const othersByRange = byRange(others);
  for (const [range, entriesHere] of byRange(entries).entries()) {
    const rows = await db
      .selectFrom('blocklistEntries')
      .select('fingerprint')
      .where('listId', '=', listId)
      .where('fingerprint', '>=', (range * FINGERPRINT_COUNT) / RANGES)
      .where('fingerprint', '<', ((range + 1) * FINGERPRINT_COUNT) / RANGES)
      .execute();
    const stored = new Set(rows.map((row) => row.fingerprint));
    const wanted = new Set(entriesHere);
    for (const each of wanted) counts[stored.has(each) ? 'kept' : 'added'] += 1;
    for (const each of othersByRange[range]) wanted.add(each);

    await inBatches(
      Array.from(Float64Array.from([...wanted].filter((each) => !stored.has(each))).sort()),
      insert,
    );
    await inBatches(
      [...stored].filter((each) => !wanted.has(each)),
      remove,
    );
  }
  return counts;
}

/** `{ id, name, size, importedAt }` of each. The last two are null until an import has finished. */
export const findLists = (db) => db.selectFrom('blocklists').selectAll().orderBy('name').execute();

async function findOrCreateList(db, name) {
  for (;;) {
    const lists = await findLists(db);
    const list = lists.find((each) => each.name === name);
    if (list) return list;
    await db
      .insertInto('blocklists')
      .values({ id: Math.max(0, ...lists.map(({ id }) => id)) + 1, name })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/**
 * Makes a file's addresses the list of this name. The whole file is read before anything is
 * written, so a bad one changes nothing. By the time this returns, every running server uses it.
 */
export async function importList(db, filePath, name = listNameFor(filePath)) {
  const read = await readFingerprints(filePath).catch((error) => {
    const problem = FILE_PROBLEMS[error.code] ?? error.message;
    throw new Error(`Nothing was imported from ${filePath}: ${problem}.`, { cause: error });
  });
  const { id, size } = await findOrCreateList(db, name);
  const { added, kept } = await replaceContents(db, id, read);
  await db
    .updateTable('blocklists')
    .set({ size: added + kept, importedAt: Date.now() })
    .where('id', '=', id)
    .execute();
  await sleep(EMPTY_TRUSTED_MS);
  const { entries, skipped, firstSkippedLine } = read;
  const removed = Math.max(0, size - kept);
  return { name, added, alreadyListed: entries.length - added, removed, skipped, firstSkippedLine };
}

/** An address that another list holds as well stays listed. */
export async function removeList(db, { id }) {
  await replaceContents(db, id, {});
  await db.deleteFrom('blocklists').where('id', '=', id).execute();
}
