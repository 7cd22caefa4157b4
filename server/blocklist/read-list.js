import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { parse as parseCsv } from 'csv-parse/sync';
import { decodeBuffer } from 'encoding-sniffer';
import { csvOptions, findTable, isHeading, SPACES, withoutPadding } from './find-table.js';
import { readRule } from './rules.js';

const SAMPLE_LINES = 200;
const COMMENT = /^(?:[#!]|;(?![^\s;]*[.;])|\/\/\s|\[Adblock|sep=.$)/i;
const JSON_START = /^\s*(?:\{\s*"|\[\s*["{])/;
// After one of these, words or a date are a note. Anything else may be the rest of the address.
const NOTE = /\t|\s*[,;|]\s*(?="|\p{Lu}\p{Ll}|\d{4}-\d\d|\S*\s|[\p{L}\p{M}]{3,}$)|\s/u;
const HOST_THEN_NOTE = /^((?:h..ps?:\/\/)?[^\s/,;|]+\.[^\s/,;|]+\/?)[\s,;|]/i;

async function readText(filePath) {
  const saved = await readFile(filePath);
  const bytes = /\.gz$/i.test(filePath) ? gunzipSync(saved) : saved;
  const text = decodeBuffer(bytes, { defaultEncoding: 'utf-8' });
  if (text.includes('\0') || JSON_START.test(text)) {
    throw new Error(
      'it is not text with an address on each line. Unpack it, or save it as CSV or plain text',
    );
  }
  // Feeds that were made from web pages keep their escapes, whose semicolons would end a cell.
  return text.replace(/\r\n?/g, '\n').replace(/&(?:amp;|#0*38;|#x26;)+/gi, '&');
}

/** The line without a closing comment, or the quotes and padding that a spreadsheet gave it. */
function bare(line) {
  const text = line.replace(/(?<![\s,;])[\s,;]+$/, '').trim();
  const unquoted = /^"((?:[^"]|"")*)"$/.exec(text)?.[1].replaceAll('""', '"').trim() ?? text;
  return COMMENT.test(unquoted) ? '' : unquoted.split(/\s#/, 1)[0].trim();
}

/** The first lines that are not blank, rules and all but the last few comments aside. */
function sampleOf(lines) {
  const sample = [];
  let rules = 0;
  for (let at = 0; at < lines.length && sample.length + rules < SAMPLE_LINES; at += 1) {
    const text = bare(lines[at]);
    if (text && readRule(text)) rules += 1;
    else if (text) sample.push({ text: lines[at].split(/\s#/, 1)[0].trim(), line: at + 1 });
    else if (/^"?#.*url/i.test(lines[at]))
      sample.push({ text: lines[at], line: at + 1, isComment: true });
  }
  return rules > sample.length / 2 ? [] : sample;
}

function readPlainLine(text) {
  const quoted = /^"([^"]+)"/.exec(text)?.[1];
  const address = quoted ?? HOST_THEN_NOTE.exec(text)?.[1] ?? text.split(NOTE, 1)[0];
  // Without a scheme, an address that is followed by words is a title that mentions a site.
  const isProse = !/^h..ps?/i.test(text) && text[address.length] === ' ';
  if (address === text || isProse) return { text };
  return { text: address, orElse: text };
}

function* plainTexts(lines) {
  for (const [at, each] of lines.entries()) {
    const text = bare(each);
    if (text === '' || (isHeading(text) && !/\s.*\s/.test(text))) continue;
    for (const read of readRule(text) ?? [readPlainLine(text)]) yield { ...read, line: at + 1 };
  }
}

function* rowsOf(lines, { delimiter, headerLine }) {
  if (delimiter === SPACES) {
    for (const [at, each] of lines.entries())
      yield { cells: bare(each).split(/\s+/), line: at + 1 };
    return;
  }
  const body = lines.map((each, at) => (at < headerLine || bare(each) === '' ? '' : each));
  yield* parseCsv(body.join('\n'), {
    ...csvOptions(delimiter),
    on_record: (record, { lines: line }) => ({ cells: withoutPadding(record), line }),
  });
}

function* tableTexts(lines, table) {
  const { delimiter, column, width, headerLine } = table;
  for (const { cells, line } of rowsOf(lines, table)) {
    if (!cells.some(Boolean)) continue;
    // A download that was cut off ends in half an address, which could be someone else's.
    const mayBeCut = line === lines.length && (headerLine > 0 || column > 0);
    const isCutShort = mayBeCut && cells.length === column + 1 && cells.length < width;
    const text = isCutShort ? '' : (cells[column] ?? '');
    // An address may hold the delimiter. Unless it was quoted, nothing says where it ends.
    const spill = headerLine > 0 ? cells.length - width : cells.length - column - 1;
    const isOpenEnded = spill > 0 && delimiter !== '\t' && !lines[line - 1].includes(`${text}"`);
    const orElse = isOpenEnded
      ? cells.slice(column, column + spill + 1).join(delimiter)
      : undefined;
    yield { text, orElse, line };
  }
}

/**
 * Everything in the file that stands where an address should, as `{ text, line }`. Where the
 * address could also be read as a longer text, that is `orElse`. An Adblock rule that blocks no
 * page is `{ isOtherRule, line }`.
 */
export async function readList(filePath) {
  const lines = (await readText(filePath)).split('\n');
  const table = findTable(sampleOf(lines));
  return table ? tableTexts(lines, table) : plainTexts(lines);
}
