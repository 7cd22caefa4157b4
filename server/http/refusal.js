/** An answer that names why a request was not served: `{ error: code, message }`. */
export class Refusal extends Error {
  /** `retryAfter` is in seconds, and goes with every 429 and 503. */
  constructor(status, code, message, { retryAfter } = {}) {
    super(message);
    Object.assign(this, { status, code, retryAfter });
  }
}

export const notSignedIn = () =>
  new Refusal(401, 'not-signed-in', 'Sign in, and send the token as "Authorization: Bearer …".');
