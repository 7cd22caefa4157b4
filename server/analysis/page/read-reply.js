import { getEncoding } from 'encoding-sniffer/sniffer';
import { downloadKind } from './download-kind.js';
import { readPage } from './read-page.js';
import { resolveAddress } from './resolve-address.js';
import { readScripts } from './scripts/read-scripts.js';
import { isBare, waysOn } from './ways-on.js';

// Browsers show nothing in the first, and no decoder here knows the others. Their markup is ASCII.
const UNDECODABLE = /^(?:replacement|x-user-defined|iso-8859-16)$/i;
const PAGE_TYPE = /^$|html|svg|[/+]xml/i;
const DOCUMENT_TYPE = /^(?:application\/pdf|image\/(?!svg)|audio\/|video\/)/i;
const WHOLE_PAGE = /<(?!script[^>]* src|link|style|\/)/i;
const DRAWS = /document|\$\(|eval|atob|import/;

function htmlIn({ headers, body }) {
  const contentType = headers['content-type'] ?? '';
  // Browsers treat a reply that names no type as a page if it looks like one.
  if (body.length > 0 && !PAGE_TYPE.test(contentType.split(';')[0])) return undefined;
  const transportLayerEncodingLabel = /charset="?([\w-]+)/i.exec(contentType)?.[1];
  const encoding = getEncoding(body, { transportLayerEncodingLabel, defaultEncoding: 'utf-8' });
  return new TextDecoder(UNDECODABLE.test(encoding) ? 'latin1' : encoding).decode(body);
}

/** The page with whatever its scripts write into it, which is how kits hide from readers like us. */
function readWithScripts(html, address) {
  const page = readPage(html);
  const doings = readScripts(page.scripts, address);
  const isDisguised = isBare(page.summary) && WHOLE_PAGE.test(doings.written);
  if (!isDisguised && !/<input/i.test(doings.written)) return { ...page, ...doings };
  const whole = readPage(html + doings.written);
  return { ...whole, ...readScripts(whole.scripts, address), isDisguised };
}

/**
 * What a reply holds: `location` if it sends the visitor on, by any means; `isHidden` if it does
 * so to an address that could not be read; `isDocument` for a PDF, a picture or the like; and
 * `evidence` in the form that judgeJourney reads.
 */
export function readReply(reply, address) {
  if (reply.location !== undefined) return { location: reply.location };

  const html = htmlIn(reply);
  const page = readWithScripts(html ?? '', address);
  const base = (page.base && resolveAddress(page.base, address)) || address;
  const resolve = (written) => resolveAddress(written, base)?.href ?? written;

  const refreshes = [{ content: reply.headers.refresh ?? '' }, ...page.refreshes];
  const { location, isHidden, leads } = waysOn({ ...page, refreshes }, address, resolve);
  const download = reply.status < 400 ? downloadKind(reply, address.path) : undefined;
  const isDrawnLater =
    page.externalScripts + page.frames.length > 0 || page.scripts.some((code) => DRAWS.test(code));
  const fields = page.summary.fields.map((field) => ({
    ...field,
    action: field.action && resolve(field.action),
  }));
  const summary = html === undefined ? undefined : { ...page.summary, fields };
  return {
    location,
    isHidden,
    isDocument: !download && DOCUMENT_TYPE.test(reply.headers['content-type']),
    evidence: { download, page: summary, leads, isDrawnLater, isDisguised: page.isDisguised },
  };
}
