// Whole errands. A question stops every tap, so a journey that ends has met only those that it answers.
import path from 'node:path';

import { screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { translate } from '@/i18n';

import { CLAIMED_BY_AN_APP, FAMILIAR, UNFAMILIAR } from './fixtures/sites.js';
import { device } from './stand-in/device.js';
import {
  close,
  expectNoInterruption,
  press,
  pressLabel,
  see,
  tapInAnotherApp,
  visit,
  withApp,
} from './support/browser.js';
import { fillIn, seePage, settle, tap, valueOf } from './support/page.js';
import { isAndroid, pageAt } from './support/phone.js';
import { requestsFor, requestsTo } from './support/requests.js';

withApp();

const page = (name, host) => pageAt(`journeys/${name}`, host);
const PAYMENT = { what: 'app', url: 'upi://pay?pa=seeds@fixture&pn=Green%20Fingers&am=250.00' };

async function expectEndsWith(...reached) {
  await waitFor(() => expect(device.reached).toMatchObject(reached));
  await expectNoInterruption();
}

async function goToCheckout() {
  await visit('journeys/shop');
  await tap('add');
  await seePage(page('checkout'));
}

async function payByUpi() {
  await tap('upi');
  await see('handoff.upi', { amount: '₹250', to: 'seeds@fixture' });
  await press('handoff.open');
}

async function typeSecret(id, kind, secret) {
  await tap(id);
  await see(`field.title.${kind}`);
  await press('field.stay');
  await settle();
  await fillIn(id, secret);
}

test("a shop's checkout by UPI takes one confirmation", async () => {
  await goToCheckout();
  await payByUpi();
  await expectEndsWith(PAYMENT);
});

test('a checkout by card, with a 3-D Secure frame, takes one warning for each secret', async () => {
  await goToCheckout();
  await typeSecret('card', 'card', '4111');
  await fillIn('cvv', '123');
  await tap('pay');
  await seePage(page('verify'));
  await waitFor(() => valueOf('otp'));
  await typeSecret('otp', isAndroid ? 'unseen' : 'otp', '424242');
  await tap('submit');
  await seePage(page('thanks'));
  expect(requestsFor('verify')).toMatchObject([
    { body: 'card=4111&cvv=123', cookie: 'basket=okra' },
  ]);
  expect(requestsFor('thanks')).toMatchObject([{ body: 'otp=424242' }]);
  await expectEndsWith();
});

test.each([
  ['a Risky advert', 'advert'],
  ["an alarm on the shop's own page", 'alarm'],
])('a look at %s costs neither the basket nor the payment', async (_, link) => {
  await goToCheckout();
  await press('back');
  await seePage(page('shop'));
  await tap(link);
  await press('warning.look');
  await see('lookOnly.title');
  await settle();
  await press('back');
  await seePage(page('shop'));
  expect(requestsFor('shop').at(-1).cookie).toBe('basket=okra');
  await tap('add');
  await seePage(page('checkout'));
  await payByUpi();
  await expectEndsWith(PAYMENT);
});

test('a ticket is saved with no question', async () => {
  await visit('journeys/booking');
  await tap('ticket');
  await see('saving', { name: 'ticket.pdf' });
  expect(requestsFor('ticket.pdf')[0].cookie).toBe('traveller=1');
  await expectEndsWith({ what: 'download', name: 'ticket.pdf' });
});

test('a document that was sent in a message is saved, and closing returns to the message', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  await tapInAnotherApp(`https://${FAMILIAR}/files/notice.pdf`);
  await see('failure.saving.title');
  await waitFor(() => expect(device.reached).toMatchObject([{ name: 'notice.pdf' }]));
  await close();
  await waitFor(() => expect(exitApp).toHaveBeenCalledTimes(isAndroid ? 1 : 0));
  exitApp.mockRestore();
});

test("a government form with an upload shows only the page's own questions", async () => {
  device.filesToPick = [path.join(__dirname, 'pages/report.js')];
  await visit('journeys/application', { host: FAMILIAR });
  await tap('send');
  await see('dialog.title', { site: FAMILIAR });
  await screen.findByText('Enter your name');
  await press('dialog.ok');
  await settle();

  await fillIn('name', 'Meera');
  await tap('proof');
  await waitFor(async () => expect(await valueOf('proof')).toContain('report.js'));
  await tap('send');
  await screen.findByText('Send this application?');
  await press('dialog.ok');
  await seePage(page('thanks', FAMILIAR));
  expect(requestsFor('thanks')[0].body).toMatch(/Meera[^]*filename="report\.js"/);
  await expectEndsWith({ what: 'file picker' });
});

test("another app's sign-in goes to the usual browser untouched", async () => {
  const url = `https://${FAMILIAR}/authorize?client_id=7&redirect_uri=notes-app%3A%2F%2Fback&state=a`;
  await tapInAnotherApp(url);
  await press('signIn.leave');
  await see('failure.handedOver.title');
  expect(device.reached).toEqual([{ what: 'system browser', url }]);
  expect(requestsTo(FAMILIAR)).toEqual([]);
});

test("a site's Google sign-in starts again from its page, in the usual browser", async () => {
  await visit('journeys/members');
  await tap('google');
  await press('signIn.leave');
  await expectEndsWith({ what: 'system browser', url: page('members') });
});

test("a link into a site's own app opens its web page", async () => {
  await visit('journeys/members');
  await tap('app');
  await seePage(page('thanks'));
  await expectEndsWith();
});

test('a restaurant is called, messaged, written to and found, with one confirmation each', async () => {
  await visit('journeys/restaurant');
  for (const id of ['call', 'chat', 'mail', 'map']) {
    await tap(id);
    await press('handoff.open');
    await settle();
  }
  await expectEndsWith(
    { url: 'tel:+91805550100,12' },
    { url: 'whatsapp://send?phone=915550100&text=Table%20for%20two' },
    { url: 'mailto:desk@garden.example,chef@garden.example?subject=A%20party' },
    { url: 'geo:12.95,77.58?q=Lotus' },
  );
});

test('a bill is posted to a new tab, on a host that an app claims, and Back is one step', async () => {
  await visit('journeys/bill');
  await tap('pay');
  await seePage(page('thanks', CLAIMED_BY_AN_APP));
  expect(requestsFor('thanks')).toMatchObject([
    { method: 'POST', body: 'bill=42', referrer: `https://${UNFAMILIAR}/` },
  ]);
  await press('back');
  await seePage(page('bill'));
  await expectEndsWith();
});

test('a second link asks before it ends a visit in which the person has typed', async () => {
  await visit('journeys/application', { host: FAMILIAR });
  await fillIn('name', 'Meera');
  await settle();
  await tapInAnotherApp(page('shop'));
  await press('secondLink.stay');
  expect(await valueOf('name')).toBe('Meera');

  await tapInAnotherApp(page('shop'));
  await press('secondLink.open');
  await seePage(page('shop'));
});

test("an unproven site's document goes to the system browser after its warning", async () => {
  await visit('journeys/booking', { verdict: 'unknown' });
  await tap('ticket');
  await see('blocked.download');
  await press('menu.system');
  await see('unproven.title');
  await pressLabel(translate('leaving.openAnyway'));
  const url = `https://${UNFAMILIAR}/files/ticket.pdf`;
  await waitFor(() => expect(device.reached).toEqual([{ what: 'system browser', url }]));
});
