// The web build's secure browser. The phone's has its own suite, in e2e/secure-browser.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { button, check, part, see, startSignedIn } from '../support/actions.js';

const PAGE = `<input aria-label="Name"> <a href="https://library.example/">Elsewhere</a>
  <p>scripts are off</p><script>document.querySelector('p').textContent = origin</script>
  <div style="height: 100vh"></div><div style="height: 12000px"></div><small>The end</small>`;

async function openFrame(t, score) {
  const { page, backend } = await startSignedIn(t);
  await page.route('https://*.example/', (route) =>
    route.fulfill({ contentType: 'text/html', body: PAGE }),
  );
  backend.scanService.behave({ score });
  await check(page, 'garden.example');
  await button(page, 'Open in secure browser').click();
  return { page, frame: page.frameLocator('iframe') };
}

test('the frame has an opaque origin, states its limits, and loses Safe when it moves on', async (t) => {
  const { page, frame } = await openFrame(t, 5);
  await part(page, 'browser-banner-safe').waitFor();
  await frame.getByText('null', { exact: true }).waitFor();
  await see(page, 'it cannot screen links');
  await button(page, 'Reload').waitFor();

  await frame.getByText('Elsewhere').click();
  await part(page, 'browser-banner-unchecked').waitFor();
  assert.equal(await part(page, 'browser-address').count(), 0);

  await button(page, 'Reload').click();
  await part(page, 'browser-banner-safe').waitFor();

  await button(page, 'More options').click();
  await button(page, 'Copy address').click();
  const banner = await part(page, 'browser-banner').boundingBox();
  const toast = await page.getByRole('status').filter({ hasText: 'Copied' }).elementHandle();
  // It slides in from above.
  await page.waitForFunction(
    ([element, bottom]) => element.getBoundingClientRect().top >= bottom,
    [toast, banner.y + banner.height],
  );

  await button(page, 'Close the secure browser').click();
  await see(page, 'cannot erase a site');
});

test('a Risky page scrolls to its end, but runs no script and takes no typing until it is unlocked', async (t) => {
  const { page, frame } = await openFrame(t, 85);
  await frame.getByText('scripts are off').waitFor();
  const field = frame.locator('input');
  const { x, y } = await field.boundingBox();
  await page.mouse.click(x + 5, y + 5);
  await page.waitForFunction(() => document.activeElement.localName !== 'iframe');
  await page.keyboard.type('secret');
  assert.equal(await field.inputValue(), '');

  await page.mouse.wheel(0, 20_000);
  const { height } = page.viewportSize();
  for (let turns = 0; (await frame.getByText('The end').boundingBox()).y > height; turns += 1) {
    assert.ok(turns < 100, 'the end of the page never came into view');
    await page.mouse.wheel(0, 2000);
  }

  await button(page, 'Unlock').click();
  await button(page, 'Unlock anyway').click();
  await frame.getByText('null', { exact: true }).waitFor();
});

test('an id that is not a scan of ours opens nothing', async (t) => {
  const { page } = await startSignedIn(t, { path: '/browser?scanId=https://garden.example/' });
  await see(page, 'There is no link to open');
  assert.equal(await page.locator('iframe').count(), 0);
});
