// Works out from the app's own view tree what reaches the web view and whether it can be seen.
import { screen } from '@testing-library/react-native';
import { processColor, StyleSheet } from 'react-native';

export const NATIVE_VIEW_ID = 'native-web-view';

const isHost = (node) => typeof node.type === 'string';
const styleOf = (node) => StyleSheet.flatten(node.props.style) ?? {};
const pointerEventsOf = (node) => node.props.pointerEvents ?? styleOf(node).pointerEvents;

const hostChildren = (node) =>
  node.children
    .filter((child) => typeof child !== 'string')
    .flatMap((child) => (isHost(child) ? [child] : hostChildren(child)));

/** The web view and the native views around it, innermost first. */
export function viewsAroundPage() {
  const views = [];
  const view = screen.queryByTestId(NATIVE_VIEW_ID, { includeHiddenElements: true });
  for (let node = view; node; node = node.parent) if (isHost(node)) views.push(node);
  return views;
}

function fillsItsParent(node) {
  const style = styleOf(node);
  const edges = ['top', 'right', 'bottom', 'left'].map((edge) => style[edge] ?? style.inset);
  return style.position === 'absolute' && style.display !== 'none' && edges.every((at) => at === 0);
}

const layersOverPage = () =>
  viewsAroundPage()
    .flatMap((view, depth, views) => {
      const siblings = views[depth + 1] ? hostChildren(views[depth + 1]) : [];
      return siblings.slice(siblings.indexOf(view) + 1);
    })
    .filter(fillsItsParent);

function isOpaque(node) {
  const { backgroundColor = 'transparent', opacity = 1 } = styleOf(node);
  return opacity === 1 && processColor(backgroundColor) >>> 24 === 255;
}

/** A modal is a window of its own: it takes every touch, and the keyboard too. */
export const isModalOpen = () =>
  screen.UNSAFE_root.findAll((node) => node.type === 'Modal' && node.props.visible).length > 0;

export function isUncovered() {
  const views = viewsAroundPage();
  const isHidden = (view) => styleOf(view).display === 'none' || styleOf(view).opacity === 0;
  return views.length > 0 && !views.some(isHidden) && !layersOverPage().some(isOpaque);
}

/** Whether a touch over the page lands on `views[0]`, which `viewsAroundPage` gave. */
export function touchReaches([target, ...around]) {
  const stopsTouches = (layer) => !['none', 'box-none'].includes(pointerEventsOf(layer));
  return (
    target !== undefined &&
    pointerEventsOf(target) !== 'none' &&
    !around.some((view) => ['none', 'box-only'].includes(pointerEventsOf(view))) &&
    !layersOverPage().some(stopsTouches) &&
    !isModalOpen()
  );
}
