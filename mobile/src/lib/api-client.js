import { create } from 'axios';

import { serverAddress } from './server-address';

const TIMEOUT_MS = 15_000;

/**
 * `kind` is 'unreachable', 'timeout' or 'refused' (any 4xx or 5xx). It holds nothing of the
 * request, so it can be thrown towards a crash report.
 */
export class ApiError extends Error {
  constructor(kind, response) {
    super(`The server call failed: ${kind}`);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = response?.status;
    this.code = response?.data?.error;
    this.retryAfterMs = Number(response?.headers['retry-after'] ?? 0) * 1000;
  }
}

// Without `withCredentials: false`, Android would share the secure browser's cookie jar.
const http = create({ withCredentials: false, validateStatus: null });

/** A Wi-Fi login page answers in the server's place. The server itself sends JSON or nothing. */
const isLoginPage = ({ status, data }) =>
  status === 511 || (status < 400 && status !== 204 && typeof data !== 'object');

/** Gives the reply's body, or throws an ApiError. */
export async function callServer(method, path, { token, body, query } = {}) {
  const baseURL = serverAddress();
  if (!baseURL) throw new ApiError('unreachable');

  // axios's own timeout restarts with each byte on some platforms; this one is for the whole call.
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
  const response = await http
    .request({
      method,
      baseURL,
      url: path,
      data: body,
      params: query,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      signal: deadline.signal,
    })
    .catch(() => null);
  clearTimeout(timer);

  if (!response) throw new ApiError(deadline.signal.aborted ? 'timeout' : 'unreachable');
  if (isLoginPage(response)) throw new ApiError('unreachable');
  if (response.status >= 400) throw new ApiError('refused', response);
  return response.data;
}

/** A time in milliseconds, as the server takes it. */
export const isoTime = (time) => new Date(time).toISOString();
