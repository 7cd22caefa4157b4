import { AxeBuilder } from '@axe-core/playwright';

// Runs in the page. An address may be cut short on purpose, but no text may leave the screen.
function clippedTexts() {
  const isAddress = (text) => /\w[.@]\w/.test(text);
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => element.textContent)
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const isCutShort = element.scrollWidth > element.clientWidth + 1;
      return left < -1 || right > innerWidth + 1 || (isCutShort && !isAddress(element.textContent));
    })
    .map((element) => `clipped: ${element.textContent}`);
}

/** Text that is cut off, and whatever axe finds serious, on the screen as it stands. */
export async function screenFaults(page) {
  // Legacy mode opens no page of its own, and leaves the secure browser's sandboxed frame alone.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ iframes: false });
  const serious = (await axe.analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)} ${nodes[0].failureSummary}`);
  return [...(await page.evaluate(clippedTexts)), ...serious];
}
