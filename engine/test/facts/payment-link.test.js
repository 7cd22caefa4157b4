import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readUpi } from '../../facts/payment-link.js';

test('reads who is paid and how much', () => {
  assert.deepEqual(readUpi('UPI://PAY?PA=tea@okbank&pn=Tea+Stall&am=1,250.5&tn=Get%20refund'), {
    kind: 'upi',
    payee: 'tea@okbank',
    name: 'Tea Stall',
    amount: '1250.50',
    note: 'Get refund',
  });
});

test('an amount that is absent, zero or not a number is null', () => {
  for (const amount of ['', '0.00', '-5', '1e3', 'ten']) {
    assert.equal(readUpi(`upi://pay?pa=tea@okbank&am=${amount}`).amount, null, amount);
  }
});

test('a name cannot redraw the screen', () => {
  assert.equal(readUpi('upi://pay?pa=a@b&pn=Tea%0A%0A%E2%80%AEVerified').name, 'Tea Verified');
});

test('reads mandates, payment apps’ links and Bharat QR', () => {
  const bharatQr = '00020101021226280010A0000005240110tea@okbank540540.005909Tea Stall6304ABCD';
  for (const code of [
    'upi://mandate?pa=tea@okbank&am=40',
    'phonepe://pay?pa=tea@okbank&am=40',
    bharatQr,
  ]) {
    const { payee, amount } = readUpi(code);
    assert.deepEqual([payee, amount], ['tea@okbank', '40.00'], code);
  }
});

test('links and email addresses are not payments', () => {
  for (const text of ['https://kalpit.in/?pa=a@b', 'tea@kalpit.in', ''])
    assert.equal(readUpi(text), null);
});

test('reads an AutoPay’s terms, also inside an intent', () => {
  const query = 'pa=gym@okbank&recur=Half-Yearly&validityend=05032031';
  for (const link of [
    `upi://mandate?${query}`,
    `intent://mandate?${query}#Intent;scheme=upi;end`,
  ]) {
    assert.deepEqual(readUpi(link).autopay, { frequency: 'halfyearly', until: '2031-03-05' });
  }
});

test('a code is broken without one clear payee and amount, or with a wrong checksum', () => {
  const bharatQr = '00020101021226280010A0000005240110tea@okbank540540.005909Tea Stall6304';
  const links = ['pn=Tea', 'pa=tea', 'pa=a@b&PA=c@d', 'pa=a@b&am=1&am=900'];
  for (const code of [
    ...links.map((query) => `upi://pay?${query}`),
    `${bharatQr}ABCD`,
    bharatQr.slice(0, 30),
  ]) {
    assert.equal(readUpi(code).isBroken, true, code);
  }
  for (const code of ['upi://pay?pa=12@BANK0000001.ifsc.npci', `${bharatQr}649E`]) {
    assert.equal(readUpi(code).isBroken, undefined, code);
  }
});
