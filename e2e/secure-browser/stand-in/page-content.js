// Reads a tab through DevTools, which sees into every frame and shadow root and runs no script.

function* walk(node) {
  yield node;
  const { children = [], shadowRoots = [], contentDocument } = node;
  for (const child of [...children, ...shadowRoots, contentDocument ?? []].flat())
    yield* walk(child);
}

const attributeOf = ({ attributes = [] }, name) =>
  attributes.find((_, index) => index % 2 === 1 && attributes[index - 1] === name);

/** The middle of the element with that id, its `href`, and what has been typed into it. */
export async function findElement(tab, id, { bringIntoView = false } = {}) {
  const { root } = await tab.send('DOM.getDocument', { depth: -1, pierce: true });
  const element = [...walk(root)].find((node) => attributeOf(node, 'id') === id);
  if (!element) throw new Error(`The page has no #${id}`);

  const { backendNodeId } = element;
  if (bringIntoView) await tab.send('DOM.scrollIntoViewIfNeeded', { backendNodeId });
  const { quads } = await tab.send('DOM.getContentQuads', { backendNodeId });
  const [left, top, , , right, bottom] = quads[0];
  const { object } = await tab.send('DOM.resolveNode', { backendNodeId });
  const { result } = await tab.send('Runtime.callFunctionOn', {
    objectId: object.objectId,
    functionDeclaration: 'function () { return { href: this.href, value: this.value }; }',
    returnByValue: true,
  });
  return { x: (left + right) / 2, y: (top + bottom) / 2, ...result.value };
}

/** Resolves once the page has run what it had queued, and the view has heard of all of it. */
export async function catchUpWith(tab) {
  await tab.unlessHeldByDialog(tab.send('Runtime.evaluate', { expression: '0' }));
  await tab.inOrder(() => {});
}

/** Evaluates beside the page with the engine's own functions, as a page that undid our script could. */
export async function evaluateUnguarded(tab, expression) {
  const world = await tab.send('Page.createIsolatedWorld', { frameId: tab.mainFrameId });
  const { result } = await tab.send('Runtime.evaluate', {
    expression,
    contextId: world.executionContextId,
    awaitPromise: true,
  });
  return result.value;
}
