import { importBlocklist } from '../blocklist/import-blocklist.js';
import { withDatabase } from './with-database.js';

export default async function importList({ args: [file], settings }) {
  const counts = await withDatabase(settings, (db) => importBlocklist(db, file));
  const { added, alreadyListed, skipped, firstSkippedLine } = counts;
  console.log(`Added: ${added}. Already listed: ${alreadyListed}.`);
  if (skipped > 0) console.log(`Skipped: ${skipped}, the first on line ${firstSkippedLine}.`);
}
