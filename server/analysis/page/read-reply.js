import { decodeBuffer } from 'encoding-sniffer';
import { downloadKind } from './download-kind.js';
import { readPage } from './read-page.js';
import { readRefresh } from './read-refresh.js';
import { resolveAddress } from './resolve-address.js';

const MAX_SAME_HOST_REFRESH_SECONDS = 10;

function pageIn({ headers, body }) {
  const contentType = headers['content-type'] ?? '';
  // Browsers treat a reply that names no type as a page if it looks like one.
  if (contentType !== '' && !/html|svg/i.test(contentType)) return undefined;
  const transportLayerEncodingLabel = /charset="?([\w-]+)/i.exec(contentType)?.[1];
  return readPage(decodeBuffer(body, { transportLayerEncodingLabel, defaultEncoding: 'utf-8' }));
}

/** A reload, a session timer or a site's own no-script version takes the visitor nowhere new. */
function refreshTarget({ content, isInNoscript }, address, resolve) {
  const refresh = readRefresh(content);
  if (!refresh) return undefined;
  const target = resolve(refresh.target);
  if (resolveAddress(target)?.host !== address.host) return target;
  const isPrompt = refresh.seconds <= MAX_SAME_HOST_REFRESH_SECONDS;
  return isPrompt && !isInNoscript && target !== address.href ? target : undefined;
}

/**
 * What a reply holds: `location` if it sends the visitor on, by any means, and `evidence` in the
 * form that judgeJourney reads.
 */
export function readReply(reply, address) {
  if (reply.location !== undefined) return { location: reply.location };

  const page = pageIn(reply);
  const base = (page?.base && resolveAddress(page.base, address)) || address;
  const resolve = (written) => resolveAddress(written, base)?.href ?? written;

  const refreshes = [{ content: reply.headers.refresh ?? '' }, ...(page?.refreshes ?? [])];
  const location = [
    ...refreshes.map((refresh) => refreshTarget(refresh, address, resolve)),
    page?.scriptRedirect && resolve(page.scriptRedirect),
  ].find((target) => target && target !== address.href);

  const fields = page?.summary.fields.map((field) => ({
    ...field,
    action: field.action && resolve(field.action),
  }));
  return {
    location,
    evidence: {
      download: reply.status < 400 ? downloadKind(reply, address.path) : undefined,
      page: page && { ...page.summary, fields },
    },
  };
}
