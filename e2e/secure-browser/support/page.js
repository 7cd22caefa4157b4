// The user's hands and eyes on the web page. Nothing gets through that the app's layers would stop.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { device } from '../stand-in/device.js';
import { isModalOpen, isUncovered, touchReaches, viewsAroundPage } from '../stand-in/layers.js';
import { catchUpWith, findElement } from '../stand-in/page-content.js';
import { SCREEN } from '../stand-in/tab.js';

/** Puts the words on screen into a failure, in place of the whole view tree. */
export function onTimeout({ message }) {
  const texts = screen.queryAllByText(/\w/).flatMap(({ props }) => props.children);
  const words = texts.filter((text) => typeof text === 'string');
  return new Error(`${message}\n\nThe app shows: ${words.join(' | ')}`);
}

/** Waits until no load is under way and the app has heard all that the page did. */
export async function settle() {
  await waitFor(async () => {
    const { view } = device;
    if (!view || view.tab?.isClosed) return;
    expect(view.isIdle).toBe(true);
    await catchUpWith(view.tab);
    expect(device.view === view && view.isIdle).toBe(true);
  });
}

/** Waits until the page at `url` has loaded and is on screen with nothing over it. */
export async function seePage(url) {
  await waitFor(() => expect(isUncovered() && device.view.committedUrl).toBe(url), { onTimeout });
  await settle();
}

export async function tap(id) {
  const { view } = device;
  if (!touchReaches(viewsAroundPage()) || !view.takesTaps) return;
  const { x, y } = await findElement(view.tab, id, { bringIntoView: true });
  view.hasKeyboard = true;
  fireEvent(viewsAroundPage()[0], 'touchStart');
  // The tap itself may make the app close this view.
  await view.tab.unlessHeldByDialog(view.tab.page.mouse.click(x, y)).catch((error) => {
    if (view.isMounted) throw error;
  });
}

export async function longPress(id) {
  if (!touchReaches(viewsAroundPage()) || !device.view.takesTaps) return;
  const { href } = await findElement(device.view.tab, id);
  device.view.onLongPress?.(href);
}

/** A keyboard opens only for a tap, and then works through any layer but a modal. */
export async function type(text) {
  await settle();
  if (device.view?.hasKeyboard && !isModalOpen()) await device.view.tab.page.keyboard.type(text);
}

export async function fillIn(id, text) {
  await tap(id);
  await type(text);
}

export const valueOf = async (id) => (await findElement(device.view.tab, id)).value;

export const isInView = async (id) => (await findElement(device.view.tab, id)).y < SCREEN.height;

/** Scrolls as far as the page goes, and says whether `id` is then in view. */
export async function canScrollTo(id) {
  if (!touchReaches(viewsAroundPage())) return false;
  const { mouse } = device.view.tab.page;
  await mouse.move(SCREEN.width / 2, SCREEN.height / 2);
  const scrolled = waitFor(async () => {
    await mouse.wheel(0, 100_000);
    expect(await isInView(id)).toBe(true);
  });
  return scrolled.then(
    () => true,
    () => false,
  );
}
