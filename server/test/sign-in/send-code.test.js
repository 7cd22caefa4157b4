import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { createCodeSender } from '../../sign-in/send-code.js';
import { startServeCommand } from '../support/command.js';
import { startServer } from '../support/server.js';
import { visitSignIn } from '../support/sign-in-page.js';

const UNKNOWN_MAILBOX = 'nobody@example.com';

async function startWithMailServer(t) {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, session, done) =>
      done(address === UNKNOWN_MAILBOX ? new Error(`No mailbox ${address}`) : null),
    async onData(stream, { envelope }, done) {
      const [head, body] = (await text(stream)).split(/\r\n\r\n(.*)/s);
      mails.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map(({ address }) => address),
        body: /encoding: base64/i.test(head) ? Buffer.from(body, 'base64').toString() : body,
      });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const env = {
    SMTP_URL: `smtp://mailer:p%40ss@127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'Checker <codes@example.org>',
  };
  t.after(() => smtp.close());
  return { mails, ...(await startServeCommand(t, { env })) };
}

test('mails the code through SMTP in the page’s language, and prints none of it', async (t) => {
  const { url, mails, output } = await startWithMailServer(t);
  const visit = visitSignIn(url, { language: 'ta' });
  await visit.enterEmail('asha@example.com');

  const [{ from, to, body }] = mails;
  assert.deepEqual([from, to], ['codes@example.org', ['asha@example.com']]);
  const [, code] = /குறியீடு: (\d{6})/.exec(body);
  assert.equal((await visit.enterCode(code)).status, 303);
  assert.doesNotMatch(output(), new RegExp(`${code}|asha`));
});

test('says so when the mail server refuses, and logs no address', async (t) => {
  const { url, stop, output } = await startWithMailServer(t);
  const { status, problem } = await visitSignIn(url).enterEmail(UNKNOWN_MAILBOX);
  assert.equal(status, 502);
  assert.match(problem, /could not send.*Check the address/);
  await stop('SIGTERM');
  assert.match(output(), /"event":"mail-failed","smtpStatus":550/);
  assert.doesNotMatch(output(), /nobody/);
});

test('gives up on a mail server that is slow at every step, hangs up, and says so', async (t) => {
  t.mock.method(console, 'error', () => {});
  const answer = (socket, line) => setTimeout(() => socket.write(`${line}\r\n`), 60);
  const smtp = createServer((socket) => {
    answer(socket, '220 Ready');
    socket.on('data', () => answer(socket, '250 Fine')).on('error', () => {});
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  t.after(() => smtp.close());
  const hungUp = new Promise((resolve) => smtp.on('connection', (it) => it.on('close', resolve)));
  const settings = {
    smtpUrl: `smtp://127.0.0.1:${smtp.address().port}`,
    mailFrom: 'a@example.org',
  };
  const sendCode = await createCodeSender(settings, 200);

  const mail = { email: 'asha@example.com', code: '123456', language: 'en' };
  await assert.rejects(sendCode(mail), { name: /^(Timeout|Abort)Error$/ });
  await hungUp;
  const { url } = await startServer(t, { sendCode });
  const { status, problem } = await visitSignIn(url).enterEmail(mail.email);
  assert.deepEqual([status, /our side/.test(problem)], [502, true]);
});

test('prints the code, but not the address, when there is no mail server', async (t) => {
  const { url, printed, output } = await startServeCommand(t);
  const visit = visitSignIn(url);
  const [[, code]] = await Promise.all([
    printed(/Sign-in code: (\d{6})/),
    visit.enterEmail('asha@example.com'),
  ]);
  assert.equal((await visit.enterCode(code)).status, 303);
  assert.doesNotMatch(output(), /asha/);
});
