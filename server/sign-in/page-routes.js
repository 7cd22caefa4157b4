import formbody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import { LANGUAGES } from '../../engine/index.js';
import { readAccountEmail } from '../accounts/account-email.js';
import { refusalFor } from '../http/errors.js';
import { textMatching } from '../http/schemas.js';
import { networkOf } from '../limits/network-of.js';
import { reserveCode } from '../limits/rate-limits.js';
import { logError } from '../log.js';
import { dropAttempt, startAttempt, tryCode } from './attempts.js';
import { codePage, emailPage, failurePage, STYLE_SOURCE } from './pages.js';
import { readCode } from './read-code.js';
import { isAddressRefused } from './send-code.js';

const APP_SCHEME = 'urlsafetychecker:';

function securityHeaders(webAppUrl) {
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: [STYLE_SOURCE],
        // Browsers apply this to the redirect that answers a form as well.
        formAction: ["'self'", APP_SCHEME, new URL(webAppUrl).origin],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // It would cut the web build off from its sign-in popup.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  };
}

/** The app's authorization request travels in each form's address, so no cookie is needed. */
function stepSchema(webAppUrl, fields) {
  const querystring = {
    type: 'object',
    properties: {
      response_type: { enum: ['code'] },
      redirect_uri: { enum: [`${APP_SCHEME}//signed-in`, `${webAppUrl}/signed-in`] },
      code_challenge: textMatching(/^[\w-]{43}$/, 'a SHA-256 hash in base64url'),
      code_challenge_method: { enum: ['S256'] },
      state: { type: 'string', maxLength: 512 },
    },
    required: ['response_type', 'redirect_uri', 'code_challenge', 'code_challenge_method'],
  };
  if (!fields) return { schema: { querystring } };
  const properties = Object.fromEntries(fields.map((field) => [field, { type: 'string' }]));
  return { schema: { querystring, body: { type: 'object', properties, required: fields } } };
}

const languageOf = ({ query }) => LANGUAGES.find((code) => code === query.language) ?? 'en';

const viewOf = (request) => ({
  language: languageOf(request),
  search: `?${new URLSearchParams(request.query)}`,
  email: request.body?.email,
  attempt: request.body?.attempt,
});

const show = (reply, status, page) =>
  reply.code(status).type('text/html; charset=utf-8').send(page);

/** The two steps of the sign-in page: an email address, then the code that was sent to it. */
export async function pageRoutes(app, { db, sendCode, settings: { webAppUrl } }) {
  await app.register(helmet, securityHeaders(webAppUrl));
  await app.register(formbody);

  app.setErrorHandler((error, request, reply) => {
    const { status, message, retryAfter } = refusalFor(error, request);
    if (retryAfter) reply.header('retry-after', retryAfter);
    const view = viewOf(request);
    if (status < 500) show(reply, status, failurePage({ ...view, cause: message }));
    else show(reply, status, emailPage({ ...view, problem: 'serverFailed' }));
  });

  app.get('/auth/authorize', stepSchema(webAppUrl), (request, reply) =>
    show(reply, 200, emailPage(viewOf(request))),
  );

  app.post('/auth/authorize', stepSchema(webAppUrl, ['email']), async (request, reply) => {
    const view = viewOf(request);
    const email = readAccountEmail(request.body.email);
    if (!email) return show(reply, 400, emailPage({ ...view, problem: 'invalidEmail' }));

    const { wait, giveBack } = await reserveCode(db, { network: networkOf(request.ip), email });
    if (wait) {
      reply.header('retry-after', wait);
      return show(reply, 429, emailPage({ ...view, problem: 'tooManyCodes', wait }));
    }

    const { language } = view;
    const { code_challenge: codeChallenge, redirect_uri: redirectUri } = request.query;
    const { attempt, code } = await startAttempt(db, {
      email,
      language,
      codeChallenge,
      redirectUri,
    });
    try {
      await sendCode({ email, code, language });
    } catch (error) {
      logError('mail-failed', error, { smtpStatus: error.responseCode });
      await giveBack();
      await dropAttempt(db, attempt);
      const problem = isAddressRefused(error) ? 'mailFailed' : 'mailIsDown';
      return show(reply, 502, emailPage({ ...view, problem }));
    }
    return show(reply, 200, codePage({ ...view, email, attempt }));
  });

  // A form and not a link, which would put the address into the logs of proxies.
  app.post('/auth/again', stepSchema(webAppUrl, ['email']), (request, reply) =>
    show(reply, 200, emailPage(viewOf(request))),
  );

  const codeStep = stepSchema(webAppUrl, ['email', 'attempt', 'code']);
  app.post('/auth/verify', codeStep, async (request, reply) => {
    const view = viewOf(request);
    const code = readCode(request.body.code);
    if (!code) return show(reply, 400, codePage({ ...view, problem: 'incompleteCode' }));

    const { redirect_uri: redirectUri, state } = request.query;
    const { grant, canRetry } = await tryCode(db, { attempt: view.attempt, code, redirectUri });
    if (canRetry) return show(reply, 400, codePage({ ...view, problem: 'wrongCode' }));
    if (!grant) return show(reply, 400, emailPage({ ...view, problem: 'spentCode' }));

    const result = new URLSearchParams({ code: grant, ...(state && { state }) });
    return reply.redirect(`${redirectUri}?${result}`, 303);
  });
}
