import { createReadStream } from 'node:fs';
import { isIP } from 'node:net';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { parse as parseCsv } from 'csv-parse';
import { DecodeStream } from 'encoding-sniffer';

const LAYOUT_LINES = 100;
const DELIMITERS = [',', ';', '\t', '|'];
// In order of preference: a table with a url column may also name each address's host.
const COLUMN_NAMES = ['url', 'link', 'domain', 'hostname', 'host', 'address'];
const COMMENT = /^(?:[#!;]|\/\/\s|$)/;
const HOST_AND_NOTE = /^"?([\w-]+(?:\.[\w-]+)+)"?([,;])[^.]*$/;
const OWN_NAMES = /^(?:localhost(?:\.localdomain)?|local|broadcasthost|ip6-\w+|0\.0\.0\.0)$/i;

// A stream that fails hands its error to the last one, which the caller is reading.
const chain = (...streams) => pipeline(...streams, () => {});

function openText(filePath) {
  const unpack = /\.gz$/i.test(filePath) ? [createGunzip()] : [];
  const decode = new DecodeStream({ defaultEncoding: 'utf-8' });
  return chain(createReadStream(filePath), ...unpack, decode);
}

async function* linesOf(filePath) {
  const input = openText(filePath);
  try {
    for await (const line of createInterface({ input, crlfDelay: Infinity })) {
      if (line.includes('\0')) {
        throw new Error('it is not text. Unpack it, or save it as CSV or plain text');
      }
      yield line;
    }
  } finally {
    input.destroy();
  }
}

/** The table that starts at this line, if the line is its header or a row of a feed without one. */
function tableStartingAt(line, lineNumber) {
  for (const delimiter of DELIMITERS.filter((each) => line.includes(each))) {
    const cells = line.split(delimiter).map((cell) => cell.replace(/["#\s]/g, '').toLowerCase());
    const name = COLUMN_NAMES.find((each) => cells.includes(each));
    // URLhaus writes its header as a comment; any other comment that names a column is only prose.
    const isProse = /^"?#/.test(line) && (name !== 'url' || cells.filter(Boolean).length < 3);
    if (name && !isProse && cells.every((cell) => !/[./]/.test(cell))) {
      const column = cells.indexOf(name);
      const isLastColumn = column === cells.findLastIndex(Boolean);
      return { delimiter, column, isLastColumn, firstLine: lineNumber + 1 };
    }
    const column = cells.findIndex((cell) => /^h(tt|xx)ps?:/.test(cell));
    if (/^\d+$/.test(cells[0]) && column > 0) {
      return { delimiter, column, isLastColumn: true, firstLine: lineNumber };
    }
  }
  return null;
}

/** A table with no header that has a note beside each address. An address may hold a comma too. */
function notedListStartingAt(line) {
  const [, host, delimiter] = HOST_AND_NOTE.exec(line) ?? [];
  return host && !isIP(host) ? { delimiter, column: 0, isLastColumn: true, firstLine: 1 } : null;
}

async function findTable(filePath) {
  let lineNumber = 0;
  let firstRow;
  for await (const line of linesOf(filePath)) {
    const table = tableStartingAt(line, ++lineNumber);
    if (table) return table;
    if (!COMMENT.test(line)) firstRow ??= line;
    if (lineNumber === LAYOUT_LINES) break;
  }
  return notedListStartingAt(firstRow ?? '');
}

async function* tableCells(filePath, { delimiter, column, isLastColumn, firstLine }) {
  const parser = parseCsv({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    from_line: firstLine,
    info: true,
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
  });
  for await (const { record, info } of chain(openText(filePath), parser)) {
    if (record[0].startsWith('#') || record.join('').trim() === '') continue;
    // A download that was cut off ends in half an address, which could be someone else's.
    const isCutShort = !isLastColumn && record.length <= column + 1;
    yield { text: isCutShort ? '' : (record[column] ?? '').trim(), line: info.lines };
  }
}

/** One line of a plain list or a hosts file, which a spreadsheet may have quoted and padded. */
function textsOn(line) {
  const unquoted = /^\s*"(.*)"[\s,;]*$/.exec(line)?.[1].replaceAll('""', '"') ?? line;
  const [text] = unquoted
    .replace(/(?<![\s,;])[\s,;]+$/, '')
    .trim()
    .split(/\s#/, 1);
  if (COMMENT.test(text) || COLUMN_NAMES.includes(text.toLowerCase())) return [];
  const [first, ...names] = text.split(/[\s,;]+/).filter(Boolean);
  if (!isIP(first ?? '') || names.length === 0) return first ? [text.split('\t')[0].trim()] : [];
  return names.map((name) => name.split('#')[0]).filter((name) => !OWN_NAMES.test(name));
}

/** Yields `{ text, line }` for everything in the file that stands where an address should. */
export async function* readList(filePath) {
  const table = await findTable(filePath);
  if (table) {
    yield* tableCells(filePath, table);
    return;
  }
  let line = 0;
  for await (const each of linesOf(filePath)) {
    line += 1;
    for (const text of textsOn(each)) yield { text, line };
  }
}
