import assert from 'node:assert/strict';
import { test } from 'node:test';

import { button, goBack, part, see, startSignedIn, tab } from '../support/actions.js';
import { filmQrCode, pictureOfQrCode } from '../support/qr-code.js';

async function choosePicture(page, picture) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'From gallery').click();
  await (await choosing).setFiles(picture);
}

test('a UPI code says who is paid and how much, and is never stored, sent or badged', async (t) => {
  const camera = filmQrCode('upi://pay?pa=refund.desk@examplebank&am=7999.00&tn=Get%20refund');
  const { page, backend } = await startSignedIn(t, { camera });
  await tab(page, 'QR').click();

  await see(page, 'No link in this code');
  await see(page, '₹7,999 leaves your account');
  await see(page, 'refund.desk@examplebank');
  assert.equal(await part(page, 'verdict').count(), 0);

  await goBack(page);
  await see(page, 'No checks yet');
  assert.deepEqual(backend.scanService.requests, []);
});

test('a code that holds plain text offers to copy it', async (t) => {
  const { page } = await startSignedIn(t, { camera: filmQrCode('Table 14, <b>upstairs</b>') });
  await page.context().grantPermissions(['camera', 'clipboard-read', 'clipboard-write']);
  await tab(page, 'QR').click();

  await see(page, 'No link in this code');
  await button(page, 'Copy text').click();
  await see(page, 'Copied');
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  assert.equal(copied, 'Table 14, <b>upstairs</b>');
});

test('a saved picture is read without the camera, and a bad one says what is wrong', async (t) => {
  const { page } = await startSignedIn(t, { camera: 'denied' });
  await tab(page, 'QR').click();
  await see(page, 'Camera permission is off');

  const screenshot = { name: 'chat.png', mimeType: 'image/png', buffer: await page.screenshot() };
  await choosePicture(page, screenshot);
  await see(page, 'No QR code was found in that photo');

  await choosePicture(page, await pictureOfQrCode('HTTPS://PRIZE.EXAMPLE/WIN'));
  assert.equal(await part(page, 'target').innerText(), 'https://prize.example/WIN');
});
