import { digest, newSecret } from '../../secrets.js';
import { apiClient } from './api.js';

export const APP_REDIRECT = 'urlsafetychecker://signed-in';

/** One visit to the sign-in page, driven over HTTP. Each step may go to another server. */
export function visitSignIn(url, parameters, headers) {
  const codeVerifier = newSecret();
  const search = new URLSearchParams({
    response_type: 'code',
    client_id: 'app',
    redirect_uri: APP_REDIRECT,
    state: 'a state & more',
    code_challenge: digest(codeVerifier),
    code_challenge_method: 'S256',
    ...parameters,
  });
  const form = {};

  async function load(address, fields) {
    const post = fields && { method: 'POST', body: new URLSearchParams(fields) };
    const response = await fetch(`${address}?${search}`, { redirect: 'manual', headers, ...post });
    const html = await response.text();
    const location = response.headers.get('location');
    form.attempt = /name="attempt" value="(.+?)"/.exec(html)?.[1] ?? form.attempt;
    return {
      status: response.status,
      headers: response.headers,
      html,
      problem: /role="alert">\s*(.+?)\s*</.exec(html)?.[1],
      location,
      grant: location && new URL(location).searchParams.get('code'),
    };
  }

  return {
    address: `${url}/auth/authorize?${search}`,
    open: () => load(`${url}/auth/authorize`),
    enterEmail: (email) => load(`${url}/auth/authorize`, Object.assign(form, { email })),
    startAgain: () => load(`${url}/auth/again`, { email: form.email }),
    enterCode: (code, at = url) => load(`${at}/auth/verify`, { ...form, code }),
    exchange(code, fields, at = url) {
      const body = { code, codeVerifier, redirectUri: search.get('redirect_uri'), ...fields };
      return apiClient(at).call('POST', '/auth/session', body);
    },
  };
}

export const wrongCodeFor = (code) => (code === '000000' ? '000001' : '000000');
