// Far above any link, address or message, and what keeps memory steady on a file with no line ends.
export const LONGEST_LINE = 65_536;

// Notepad, Excel and PowerShell save "Unicode" text as UTF-16, and say so in the first two bytes.
const ENCODINGS_BY_MARK = { fffe: 'utf-16le', feff: 'utf-16be' };

async function* decode(chunks) {
  let decoder;
  for await (const chunk of chunks) {
    decoder ??= new TextDecoder(ENCODINGS_BY_MARK[chunk.toString('hex', 0, 2)]);
    yield decoder.decode(chunk, { stream: true });
  }
  yield `${decoder?.decode() ?? ''}\n`;
}

/**
 * Yields the lines that are not blank, as many at a time as have arrived. An overlong one is cut to
 * one character over LONGEST_LINE.
 */
export async function* readLines(chunks) {
  let unfinished = '';
  for await (const text of decode(chunks)) {
    const lines = (unfinished + text).split(/[\r\n]/).map((it) => it.slice(0, LONGEST_LINE + 1));
    unfinished = lines.pop();
    yield lines.filter((line) => line.length > LONGEST_LINE || line.trim());
  }
}
