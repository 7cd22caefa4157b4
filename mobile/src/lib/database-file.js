/** Sets up how SQLite keeps its file, before the first query. */
export const setUpFile = (database) => database.execAsync('PRAGMA journal_mode = WAL');
