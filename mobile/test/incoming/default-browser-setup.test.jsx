import { render, screen, userEvent } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Linking } from 'react-native';

import { DefaultBrowserSetup } from '@/components/preferences/DefaultBrowserSetup';

import { DefaultBrowser } from '../../modules/default-browser';
import { changeAppState, onPlatform } from '../support/other-apps';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('../../modules/default-browser', () => ({ DefaultBrowser: {} }));

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const becomeDefault = (isDefault) => (DefaultBrowser.isDefault = async () => isDefault);

describe('on Android', () => {
  onPlatform('android');
  beforeEach(() => {
    becomeDefault(false);
    render(<DefaultBrowserSetup />);
  });

  test("it asks through the system's dialog", async () => {
    DefaultBrowser.requestRole = async () => becomeDefault(true);
    await press('Set as default browser');
    expect(await screen.findByText('This app is your default browser.')).toBeOnTheScreen();
  });

  test('when that does not work it leads through Settings, and notices the change', async () => {
    DefaultBrowser.requestRole = async () => {};
    await press('Set as default browser');
    await press('Open Settings');
    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.MANAGE_DEFAULT_APPS_SETTINGS',
    );

    becomeDefault(true);
    await changeAppState('active');
    expect(await screen.findByText('This app is your default browser.')).toBeOnTheScreen();
  });
});

test.each([
  [false, /needs Apple’s approval/],
  [true, /Default Browser App/],
])('an iOS build whose entitlement is %s says what is possible', (iosDefaultBrowser, text) => {
  Constants.expoConfig = { extra: { iosDefaultBrowser } };
  render(<DefaultBrowserSetup />);
  expect(screen.getByText(text)).toBeOnTheScreen();
});
