import { parse as parseCsv } from 'csv-parse/sync';
import { parse as splitHost } from 'tldts';
import { hasWebScheme, refang } from '../../engine/index.js';
import { readEntry } from './read-entry.js';

// A table is told by what its first rows hold, since feeds and people head columns as they like.

export const SPACES = ' ';
const MOST_COLUMNS = 200;
const DELIMITERS = ['\t', ',', ';', '|', SPACES];
const REST_OF_ADDRESS = /^\S*[=%?]\S*$|\/$/;
const TEST_ENDING = /\.(?:example|test|invalid|internal|localhost)$/;

const ADDRESS_HEADING = /url|uri|link|site|domain|host|address|indicator|ioc/i;
const BAD_HEADING =
  /^(?:url|link)$|phish|malicious|malware|scam|fake|fraud|bad|block|susp|ioc|indicator/i;
const OTHER_HEADING =
  /detail|source|refer|report(?!ed)|evidence|screenshot|urlhaus|official|real|legit|genuine|original|brand|imitat|imperson|spoofed|^target(?:ed)?$|note|comment/i;

export const isHeading = (text) => ADDRESS_HEADING.test(text) && !/[./]\w/.test(text);

export const csvOptions = (delimiter) => ({
  delimiter,
  record_delimiter: '\n',
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
});

export const withoutPadding = (cells) =>
  cells.map((cell) => cell.trim()).slice(0, cells.findLastIndex((cell) => cell.trim()) + 1);

function cellsOf(text, delimiter) {
  if (delimiter === SPACES) return text.split(/\s+/);
  try {
    return withoutPadding(parseCsv(text, csvOptions(delimiter))[0] ?? []);
  } catch {
    // A quoted cell that goes on to the next line.
    return withoutPadding(text.replaceAll('"', '').split(delimiter));
  }
}

/** The cell's address, unless it only has the form of one, as "setup.exe" and "j.smith" do. */
function addressIn(cell) {
  const entry = /\s/.test(refang(cell)) ? null : readEntry(cell);
  if (!entry) return null;
  const { host, isIp } = entry.address;
  return !entry.isWholeHost || isIp || splitHost(host).isIcann || TEST_ENDING.test(host)
    ? entry
    : null;
}

function rowOf({ text, line, isComment }, delimiter) {
  const cells = cellsOf(isComment ? text.replace(/^"?#+\s*/, '') : text, delimiter);
  // Among words, only an address with its scheme stands out from a site that a title mentions.
  const mayHoldOne = (cell, at) =>
    delimiter !== SPACES || at === 0 || addressIn(cells[0]) || hasWebScheme(refang(cell));
  const entries = isComment ? [] : cells.map((cell, at) => mayHoldOne(cell, at) && addressIn(cell));
  return { line, cells, entries, isComment };
}

function commonest(values) {
  const countOf = (value) => values.filter((each) => each === value).length;
  return values.reduce((best, value) => (countOf(value) > countOf(best) ? value : best));
}

/** A list has cells too, if it is cut at the commas inside its addresses. */
const isSplit = ({ cells, entries }) =>
  cells.length > 1 && (entries.slice(1).some(Boolean) || !REST_OF_ADDRESS.test(cells[1]));

/** The last row above the data that names a column of addresses, unless it names only the one. */
function findHeader(rows, dataFrom, width) {
  // URLhaus writes its header as a comment; any narrower comment that names a column is prose.
  const isProse = ({ cells, isComment }) => isComment && cells.length < Math.max(3, width);
  const header = rows.findLast(
    (row) =>
      row.line < dataFrom &&
      !isProse(row) &&
      !row.entries.some(Boolean) &&
      row.cells.some(isHeading),
  );
  return header?.cells.length > 1 ? header : undefined;
}

/** The sample as a table with this delimiter, and how many of its rows bear that out. */
function tryDelimiter(sample, delimiter) {
  const all = sample.map((each) => rowOf(each, delimiter));
  const rows = all.filter(({ entries }) => entries.some(Boolean));
  if (rows.length === 0) return { support: 0 };
  const width = commonest(rows.map(({ cells }) => cells.length));
  const dataFrom = rows.find(({ cells }) => cells.length === width).line;
  const header = delimiter === SPACES ? undefined : findHeader(all, dataFrom, width);
  const body = rows.filter(({ line }) => line > (header?.line ?? 0));
  const split = body.filter(isSplit).length;
  const isTable = header ? !header.isComment || split > 0 : split > rows.length / 2;
  // Spaces split the rows of any table that holds words, so their doing so proves nothing.
  const tellingSplits = delimiter === SPACES ? 0 : split;
  const support = isTable ? body.length + tellingSplits + (header ? 1 : 0) : 0;
  return { delimiter, header, rows: body, width: header?.cells.length ?? width, support };
}

/** Keeps the columns that pass the test, unless none does. */
function preferring(columns, test) {
  const passing = columns.filter(test);
  return passing.length > 0 ? passing : columns;
}

function chooseColumn({ header, rows, width }) {
  if (width > MOST_COLUMNS) throw new Error('its lines are very long. Give each address its own');
  const entriesIn = (column) => rows.map(({ entries }) => entries[column]).filter(Boolean);
  const headingOf = (column) => header?.cells[column] ?? '';
  const hostsIn = (column) => new Set(entriesIn(column).map(({ address }) => address.host));
  const holdsPages = (column) => entriesIn(column).some(({ isWholeHost }) => !isWholeHost);
  const everyColumn = Array.from({ length: width }, (_, column) => column);

  const filled = everyColumn.filter((column) => entriesIn(column).length > rows.length / 2);
  const named = (column) => BAD_HEADING.test(headingOf(column)) && entriesIn(column).length > 0;
  let columns = everyColumn.filter((column) => filled.includes(column) || named(column));
  if (columns.length === 0) throw new Error('no one column holds most of its addresses');
  const [first] = columns;

  columns = columns.filter((column) => !OTHER_HEADING.test(headingOf(column)));
  if (columns.length === 0) {
    throw new Error(
      `its addresses are under "${headingOf(first)}". If they are the bad ones, head that column "url"`,
    );
  }
  columns = preferring(columns, (column) =>
    entriesIn(column).some(({ address, isWholeHost }) => !(address.isIp && isWholeHost)),
  );
  // A feed may give each address's host beside it, and a link to its own report after it.
  const repeatsHostOf = (pages, hosts) =>
    holdsPages(pages) &&
    !holdsPages(hosts) &&
    rows.every(
      ({ entries }) =>
        !entries[pages] ||
        !entries[hosts] ||
        entries[pages].address.domain === entries[hosts].address.domain,
    );
  columns = columns.filter((hosts) => !columns.some((pages) => repeatsHostOf(pages, hosts)));
  columns = preferring(columns, (column) => BAD_HEADING.test(headingOf(column)));
  const isFeed = rows.length > 1 || /^\d+$/.test(rows[0].cells[0]);
  columns = columns.filter((column, at) => at === 0 || !isFeed || hostsIn(column).size > 1);

  if (columns.length === 1) return columns[0];
  const names = columns.map((column) => (header ? `"${headingOf(column)}"` : column + 1));
  throw new Error(
    `columns ${names.join(' and ')} hold addresses. Head the one to list "url", and no other`,
  );
}

/**
 * `{ delimiter, column, width, headerLine }` for a table, or null for one address a line. `sample`
 * is the first lines, as `{ text, line, isComment }`. Throws if the column is in doubt.
 */
export function findTable(sample) {
  const table = DELIMITERS.map((delimiter) => tryDelimiter(sample, delimiter)).reduce(
    (best, each) => (each.support > best.support ? each : best),
  );
  if (table.support === 0) return null;
  const { delimiter, width, header } = table;
  return { delimiter, width, column: chooseColumn(table), headerLine: header?.line ?? 0 };
}
