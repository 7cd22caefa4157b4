// What the system does for other apps: hands over a tapped link, or starts the share sheet.
import { act, render } from '@testing-library/react-native';
import { AppRegistry, AppState, Platform } from 'react-native';

import { launchApp } from './app';

// It registers the router's own root view, and looks for a development server.
jest.mock('expo-router/entry', () => ({}));

/** Stands in for the native half of linking, for each test of the file. */
export function withSystemLinks() {
  const listeners = new Set();
  let launchLink = null;

  beforeEach(() => {
    // Required late, because expo-router's test library puts its own version in place first.
    const Linking = require('expo-linking');
    jest.spyOn(Linking, 'getLinkingURL').mockImplementation(() => launchLink);
    jest.spyOn(Linking, 'clearInitialURL').mockImplementation(() => (launchLink = null));
    jest.spyOn(Linking, 'addEventListener').mockImplementation((type, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  });

  return {
    /** A cold start. `routerSees` is what React Native reports, which can differ on Android. */
    launchWith(link, routerSees = link) {
      launchLink = link;
      return launchApp({ initialUrl: routerSees });
    },
    /** A tap while the app is running. */
    tap(link) {
      launchLink = link;
      return act(() => Promise.all([...listeners].map((listener) => listener({ url: link }))));
    },
  };
}

export function changeAppState(state) {
  const { calls } = AppState.addEventListener.mock;
  return act(async () => calls.forEach(([type, listener]) => type === 'change' && listener(state)));
}

/** Runs each test of the block as if on `os`. */
export function onPlatform(os) {
  let replaced;
  beforeEach(() => {
    replaced = jest.replaceProperty(Platform, 'OS', os);
  });
  afterEach(() => replaced.restore());
}

const rootViews = {};

function rootView(entryFile, name) {
  const registering = jest.spyOn(AppRegistry, 'registerComponent');
  registering.mockImplementation((key, provide) => (rootViews[key] = provide));
  require(entryFile);
  return rootViews[name]();
}

/** As Android's ShareActivity starts the sheet. */
export function shareOnAndroid(text) {
  const Sheet = rootView('../../index', 'shareSheet');
  return render(<Sheet text={text} />);
}

/** As the iOS extension starts the sheet, with `text` or `url`. */
export function shareOnIos(props) {
  const Sheet = rootView('../../index.share', 'shareExtension');
  return render(<Sheet {...props} />);
}
