import { basename } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { EMPTY_TRUSTED_MS } from './blocklist.js';
import { FINGERPRINT_COUNT, fingerprintsOfPage, hostFingerprint } from './fingerprints.js';
import { readEntry } from './read-entry.js';
import { readList } from './read-list.js';

// Many short reads and writes, in index order, so that a running server's own get their turn.
const RANGE_SIZE = 10_000;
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

// The fingerprints are integers that we made, and binding each would take most of an import's time.
const insert = (listId, batch) => sql`
  insert into blocklist_entries values ${sql.raw(batch.map((each) => `(${each},${listId})`).join())}
  on conflict do nothing`;
const remove = (listId, batch) => sql`
  delete from blocklist_entries
  where list_id = ${listId} and fingerprint in (${sql.raw(batch.join())})`;

const lacking = (held, fingerprints) => [...fingerprints].filter((each) => !held.has(each));

async function inBatches(db, statement, listId, fingerprints) {
  const sorted = fingerprints.sort((one, other) => one - other);
  for (let start = 0; start < sorted.length; start += BATCH_SIZE) {
    await statement(listId, sorted.slice(start, start + BATCH_SIZE)).execute(db);
  }
}

/** Cuts the index into ranges of a size that is quick to read, each with its part of the list. */
async function rangesOf(db, { entries = [], others = [] }) {
  const { stored } = await db
    .selectFrom('blocklistEntries')
    .select(({ fn }) => fn.countAll().as('stored'))
    .executeTakeFirstOrThrow();
  const count = 1 + Math.floor((stored + entries.length + others.length) / RANGE_SIZE);
  const width = Math.ceil(FINGERPRINT_COUNT / count);
  const ranges = Array.from({ length: count }, (_, at) => ({
    from: at * width,
    to: (at + 1) * width,
    entries: [],
    others: [],
  }));
  const rangeOf = (fingerprint) => ranges[(fingerprint - (fingerprint % width)) / width];
  for (const each of entries) rangeOf(each).entries.push(each);
  for (const each of others) rangeOf(each).others.push(each);
  return ranges;
}

/** Makes the list hold just these fingerprints. Counts the `entries` that are new and that stay. */
async function replaceContents(db, listId, contents) {
  const counts = { added: 0, kept: 0 };
  for (const { from, to, entries, others } of await rangesOf(db, contents)) {
    const rows = await db
      .selectFrom('blocklistEntries')
      .select('fingerprint')
      .where('listId', '=', listId)
      .where('fingerprint', '>=', from)
      .where('fingerprint', '<', to)
      .execute();
    const stored = new Set(rows.map((row) => row.fingerprint));
    for (const each of new Set(entries)) counts[stored.has(each) ? 'kept' : 'added'] += 1;
    const wanted = new Set([...entries, ...others]);
    await inBatches(db, insert, listId, lacking(stored, wanted));
    await inBatches(db, remove, listId, lacking(wanted, stored));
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
