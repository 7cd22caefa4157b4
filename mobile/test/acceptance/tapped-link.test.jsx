import { screen, userEvent, within } from '@testing-library/react-native';

import { launchApp, withSignedInPhone } from '../support/app';
import { withSystemLinks } from '../support/other-apps';
import { openedPages } from '../support/web-view';

jest.mock('react-native-webview', () => require('../support/web-view'));

const LINK = 'https://prize-desk.example/claim';

const world = withSignedInPhone();
const system = withSystemLinks();

const STARTS = {
  closed: async () => system.launchWith(LINK),
  running: async () => {
    const app = launchApp();
    await screen.findByText('Is it safe?');
    await system.tap(LINK);
    return app;
  },
};

test.each(Object.keys(STARTS))(
  'acceptance 7: a Risky link tapped while the app is %s shows "Go back" first and does not open',
  async (state) => {
    await world.backend.behave({ score: 85, delayMs: 300 });
    const app = await STARTS[state]();

    expect(await screen.findByText('Checking…')).toBeOnTheScreen();
    const steps = within(await screen.findByTestId('next-steps')).getAllByRole('button');
    expect(app.getPathnameWithParams()).toBe('/intercept');
    expect(screen.getByTestId('verdict')).toHaveTextContent(/Risky/);
    expect(screen.getByTestId('target')).toHaveTextContent(LINK);
    expect(steps[0]).toHaveAccessibleName('Go back');

    await userEvent.press(steps[0]);
    expect(app.getPathname()).toBe('/check');
    expect(openedPages).toEqual([]);
    const { body } = await world.backend.call(world.token, 'GET', '/scans');
    expect(body.scans).toMatchObject([{ target: LINK, source: 'browser', verdict: 'risky' }]);
  },
);
