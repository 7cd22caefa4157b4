import { readAccountEmail } from '../accounts/account-email.js';
import { openSession } from '../accounts/sessions.js';
import { UsageError } from './exit-codes.js';
import { withDatabase } from './with-database.js';

export default async function token({ args: [address], settings }) {
  const email = readAccountEmail(address);
  if (!email) throw new UsageError('Give one email address, like name@example.com.');
  const session = await withDatabase(settings, (db) => openSession(db, { email }));
  console.log(session.token);
}
