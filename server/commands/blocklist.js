import { findLists, importList, listNameFor, removeList } from '../blocklist/lists.js';
import { isoTime } from '../time.js';
import { UsageError } from './exit-codes.js';
import { printable } from './terminal.js';
import { withServersDatabase } from './with-database.js';

const say = (line) => console.log(printable(line));

export async function importFile({ args: [file], options, settings }) {
  if (options.name?.trim() === '') throw new UsageError('--name must not be empty.');
  const result = await withServersDatabase(settings, (db) => importList(db, file, options.name), {
    mayCreate: settings.isDatabasePinned,
  });
  const { name, added, alreadyListed, removed, skipped, firstSkippedLine } = result;
  say(`Added: ${added}. Already listed: ${alreadyListed}.`);
  if (skipped > 0) say(`Skipped: ${skipped}, the first on line ${firstSkippedLine}.`);
  if (removed > 0)
    say(`Removed: ${removed}, which the list "${name}" held and this file does not.`);
}

export async function showLists({ settings }) {
  const lists = await withServersDatabase(settings, findLists);
  if (lists.length === 0) say('No list has been imported.');
  for (const { name, size, importedAt } of lists) {
    say(importedAt ? `${name}  entries: ${size}, imported ${isoTime(importedAt)}` : name);
  }
}

export async function removeByName({ args: [name], settings }) {
  await withServersDatabase(settings, async (db) => {
    const lists = await findLists(db);
    const named = (wanted) => lists.find((each) => each.name === wanted);
    const list = named(name) ?? named(listNameFor(name));
    if (!list) throw new Error(`No list is named "${name}". "blocklist list" gives their names.`);
    await removeList(db, list);
    say(`Removed the list "${list.name}".`);
  });
}
