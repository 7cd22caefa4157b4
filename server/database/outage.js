/** The database cannot answer for now. The same request may succeed later. */
export class DatabaseOutage extends Error {
  name = 'DatabaseOutage';

  constructor(cause) {
    super(cause.message || cause.code, { cause });
  }
}

export const isOutage = (error) =>
  error instanceof DatabaseOutage || /^SQLITE_(BUSY|FULL|IOERR)/.test(error.code);
