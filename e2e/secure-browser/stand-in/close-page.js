const RETRY_MS = 250;

/**
 * Chromium gives a request to close to the page's current document. If a navigation then commits,
 * that document goes and takes the request with it, and Playwright waits for ever. No event says
 * reliably when the new document can take it, so the request is repeated.
 */
export async function closePage(page) {
  const session = await page.context().newCDPSession(page);
  const { targetInfo } = await session.send('Target.getTargetInfo');
  const closeAgain = () =>
    session.send('Target.closeTarget', { targetId: targetInfo.targetId }).catch(() => {});
  const retries = setInterval(closeAgain, RETRY_MS);
  await page.close().finally(() => clearInterval(retries));
}
