import assert from 'node:assert/strict';
import { test } from 'node:test';

import { button, part, startSignedIn, textsIn } from '../support/actions.js';
import { APP_URL } from '../support/phone.js';

const SCAM = 'https://sbi-yono-kyc.example/netbanking/update/your/details/today?customer=4471';

test('in Tamil at 320 × 568 the way out of a Risky link is in view', async (t) => {
  const { page } = await startSignedIn(t, { language: 'ta' });
  const { result, share } = textsIn('ta');
  await page.setViewportSize({ width: 320, height: 568 });

  for (const [entry, wayOut] of Object.entries({ tap: result.goBack, share: share.done })) {
    await page.goto('about:blank');
    await page.goto(`${APP_URL}/#${entry}=${encodeURIComponent(SCAM)}`);
    await part(page, 'reason').waitFor();
    const { y, height } = await button(page, wayOut).last().boundingBox();
    assert.ok(y >= 0 && y + height <= 568, `${entry}: ${y} + ${height}`);
  }
});
