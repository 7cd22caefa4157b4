import { fill, serverTexts } from '../../engine/index.js';
import { CODE_MINUTES } from './attempts.js';

// The person is waiting on the page, so a silent mail server is given up on quickly.
const SMTP_TIMEOUT_MS = 10_000;

/** Returns `sendCode({ email, code, language })`: by SMTP or, with none set, to the console. */
export async function createCodeSender({ smtpUrl, mailFrom }) {
  if (!smtpUrl) return async ({ code }) => console.log(`Sign-in code: ${code}`);

  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return async ({ email, code, language }) => {
    const { mail } = serverTexts(language);
    await transport.sendMail({
      from: mailFrom,
      to: { name: '', address: email },
      subject: mail.subject,
      text: fill(mail.body, { code, minutes: CODE_MINUTES }),
    });
  };
}
