import { once } from 'node:events';
import { Socket } from 'node:net';
import { fill, serverTexts } from '../../engine/index.js';
import { CODE_MINUTES } from './attempts.js';

// For the whole conversation, however its time is spread: the person is waiting on the page.
const TIME_LIMIT_MS = 8000;

/** The mail server works, and will not deliver to this address. */
export const isAddressRefused = ({ command, responseCode }) =>
  command === 'RCPT TO' && responseCode >= 500;

async function failOnAbort(signal) {
  await once(signal, 'abort');
  throw signal.reason;
}

/** Returns `sendCode({ email, code, language })`: by SMTP or, with none set, to the console. */
export async function createCodeSender({ smtpUrl, mailFrom }, timeLimitMs = TIME_LIMIT_MS) {
  if (!smtpUrl) return async ({ code }) => console.log(`Sign-in code: ${code}`);

  const { createTransport } = await import('nodemailer');
  return async ({ email, code, language }) => {
    const { mail } = serverTexts(language);
    const signal = AbortSignal.timeout(timeLimitMs);
    // Hanging up at the limit keeps a code that the page has given up on from arriving later.
    const socket = new Socket({ signal }).on('error', () => {});
    const sending = createTransport({ url: smtpUrl, socket }).sendMail({
      from: mailFrom,
      to: { name: '', address: email },
      subject: mail.subject,
      text: fill(mail.body, { code, minutes: CODE_MINUTES }),
    });
    await Promise.race([sending, failOnAbort(signal)]);
  };
}
