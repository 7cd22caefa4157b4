/** The database cannot answer for now. The same request may succeed later. */
export class DatabaseOutage extends Error {
  name = 'DatabaseOutage';

  constructor(cause) {
    super(cause.message || cause.code, { cause });
    this.code = cause.code;
  }
}

// Codes of five characters are PostgreSQL's SQLSTATEs.

/** Another connection holds a lock, or two were each waiting for the other's. */
export const isLocked = ({ code }) => /^(SQLITE_BUSY|55P03|40P01|40001)/.test(code);

/** The disk is full, failing or read-only: reads may work, but nothing can be stored. */
export const isUnwritable = ({ code }) =>
  /^(SQLITE_(FULL|IOERR|READONLY|CANTOPEN)|EIO|ENOSPC|EDQUOT|53100|58030|25006)/.test(code);

export const isOutage = (error) =>
  error instanceof DatabaseOutage || isLocked(error) || isUnwritable(error);
