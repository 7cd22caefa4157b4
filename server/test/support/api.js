/** Calls the API over HTTP as one phone would. Each call resolves to `{ status, headers, body }`. */
export function apiClient(url, token) {
  async function call(method, path, body) {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }

  function check(target, fields) {
    const defaults = { type: 'url', source: 'manual', language: 'en' };
    return call('POST', '/scans/check', { target, ...defaults, ...fields });
  }

  /** Reads the feed to its end. */
  async function pull(from = '', limit = 1000) {
    const feed = { scans: [], deletedIds: [], cursor: from };
    for (let hasMore = true; hasMore;) {
      const { body } = await call('GET', `/scans?cursor=${feed.cursor}&limit=${limit}`);
      feed.scans.push(...body.scans);
      feed.deletedIds.push(...body.deletedIds);
      feed.cursor = body.nextCursor;
      hasMore = body.hasMore;
    }
    return feed;
  }

  return { token, call, check, pull };
}
