import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import {
  hasWebScheme,
  parseAddress,
  readLink,
  refang,
  withoutInvisible,
} from '../../engine/index.js';
import { EMPTY_TRUSTED_MS } from './blocklist.js';
import { hostFingerprint, neighbourFingerprint, pageFingerprint } from './fingerprints.js';
import { readList } from './read-list.js';

const BATCH_SIZE = 5000;
const FILE_PROBLEMS = {
  EACCES: 'you may not read it',
  EISDIR: 'it is a folder',
  ENOENT: 'there is no such file',
};

/** `{ entry, neighbour? }` as fingerprints, or null if the text is not one whole address. */
function readEntry(written) {
  const text = refang(withoutInvisible(written)).replace(/^\*\./, '');
  const hasScheme = hasWebScheme(text);
  // Unlike a message, a list is not searched: a title that names a site must not block it.
  const isWholeAddress = !text.includes('\ufffd') && (hasScheme || !/\s|^[^/]*@/.test(text));
  const link = isWholeAddress ? readLink(text) : {};
  if (!link.target) return null;
  const address = parseAddress(link.target);
  if (!hasScheme && !/[/?]/.test(text)) return { entry: hostFingerprint(address.host) };
  return { entry: pageFingerprint(address), neighbour: neighbourFingerprint(address.host) };
}

async function readEntries(filePath) {
  const list = { entries: [], neighbours: [], skipped: 0, firstSkippedLine: undefined };
  for await (const { text, line } of readList(filePath)) {
    const read = readEntry(text);
    if (read) {
      list.entries.push(read.entry);
      if (read.neighbour) list.neighbours.push(read.neighbour);
    } else {
      list.skipped += 1;
      list.firstSkippedLine ??= line;
    }
  }
  if (list.entries.length === 0) throw new Error('it holds no web addresses');
  if (list.skipped > list.entries.length) {
    throw new Error(`most of its lines, from line ${list.firstSkippedLine}, are not web addresses`);
  }
  return list;
}

/** Many short writes, in index order, so that a running server's own writes get their turn. */
async function store(db, fingerprints) {
  const sorted = Float64Array.from(fingerprints).sort();
  let added = 0;
  for (let start = 0; start < sorted.length; start += BATCH_SIZE) {
    // These are integers that we made, and binding each one would take most of the import's time.
    const rows = sql.raw(`(${sorted.subarray(start, start + BATCH_SIZE).join('),(')})`);
    const { numAffectedRows } = await sql`
      insert into blocklist_entries (fingerprint) values ${rows} on conflict do nothing
    `.execute(db);
    added += Number(numAffectedRows);
  }
  return added;
}

/**
 * Adds a file's addresses to the blocklist. The whole file is read before anything is written, so
 * a bad one changes nothing. By the time this returns, every running server uses the new entries.
 */
export async function importBlocklist(db, filePath) {
  const { entries, neighbours, ...skips } = await readEntries(filePath).catch((error) => {
    const problem = FILE_PROBLEMS[error.code] ?? error.message;
    throw new Error(`Nothing was imported from ${filePath}: ${problem}.`, { cause: error });
  });
  const added = await store(db, entries);
  await store(db, neighbours);
  await sleep(EMPTY_TRUSTED_MS);
  return { added, alreadyListed: entries.length - added, ...skips };
}
