// The ways in which the app calls on the system's browser and pickers.
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { requireOptionalNativeModule } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Text } from 'react-native';

import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { useSystemBrowser } from '@/features/checks/hooks/useSystemBrowser';
import { useConfirmation } from '@/hooks/useConfirmation';
import { pickPicture } from '@/lib/pick-picture';
import { authBrowserOptions, cameStraightBack, openInSystemBrowser } from '@/lib/system-browser';

import { DefaultBrowser } from '../../modules/default-browser';
import { onPlatform } from '../support/other-apps';
import { browser } from '../support/web-browser';

jest.mock('expo-web-browser/build/ExpoWebBrowser', () => require('../support/web-browser'));
jest.mock('../../modules/default-browser', () => ({ DefaultBrowser: { openIn: jest.fn() } }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: jest.fn(),
}));

const LINK = 'https://garden-shop.example/';
const US = 'org.urlsafetychecker.app';

function install({ chosen, withCustomTabs, others }) {
  DefaultBrowser.otherBrowsers = async () => others;
  browser.customTabs = { defaultBrowserPackage: chosen, servicePackages: withCustomTabs };
}

const chooses = (uri) => ({ canceled: false, assets: [{ uri }] });

beforeEach(() => {
  jest.clearAllMocks();
  browser.reset();
  requireOptionalNativeModule.mockReturnValue({});
  launchImageLibraryAsync.mockResolvedValue(chooses('from-photos'));
  getDocumentAsync.mockResolvedValue(chooses('from-documents'));
});

describe('on Android', () => {
  onPlatform('android');

  test.each([
    ['the default browser', { chosen: 'b', withCustomTabs: ['a'], others: ['a', 'b'] }, 'b'],
    ['one with Custom Tabs', { chosen: US, withCustomTabs: ['b'], others: ['a', 'b'] }, 'b'],
    ['any other browser', { chosen: US, withCustomTabs: ['not-a-browser'], others: ['a'] }, 'a'],
    ['a browser when none is the default', { withCustomTabs: [], others: ['a'] }, 'a'],
  ])('links and sign-in name %s, and a link is no Custom Tab', async (_, phone, browserPackage) => {
    install(phone);
    await openInSystemBrowser(LINK);
    expect(DefaultBrowser.openIn).toHaveBeenCalledWith(browserPackage, LINK);
    expect(browser.shown).toEqual([]);
    expect(await authBrowserOptions()).toMatchObject({ browserPackage, showInRecents: true });
  });

  test('with no other browser both refuse, since the link would come back', async () => {
    install({ chosen: US, withCustomTabs: [], others: [] });
    await expect(openInSystemBrowser(LINK)).rejects.toThrow('No other browser');
    await expect(authBrowserOptions()).rejects.toThrow('No other browser');
    expect(DefaultBrowser.openIn).not.toHaveBeenCalled();
  });

  test('a picture can be picked after the first activity has gone', async () => {
    launchImageLibraryAsync.mockRejectedValue(new Error('unregistered ActivityResultLauncher'));
    expect(await pickPicture()).toBe('from-documents');
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await pickPicture()).toBeNull();
  });
});

function RiskyLink() {
  const { ask, question } = useConfirmation();
  const open = useSystemBrowser(ask);
  return (
    <>
      <Text onPress={() => open(LINK, 'risky')}>Open</Text>
      <ConfirmDialog question={question} />
    </>
  );
}

describe('on iOS', () => {
  test('"Open anyway" shows Safari only once the question has gone, each time', async () => {
    render(<RiskyLink />);
    for (const times of [1, 2]) {
      fireEvent.press(screen.getByText('Open'));
      fireEvent.press(screen.getByRole('button', { name: 'Open anyway' }));
      await waitFor(() => expect(browser.shown).toHaveLength(times), { timeout: 2000 });
    }
  });

  test('a Safari that never appeared does not lock out the next', async () => {
    browser.isSafariStuck = true;
    await openInSystemBrowser(LINK);
    expect(browser.shown).toEqual([{ url: LINK }]);
  });

  test('a picture comes from Photos, or from Files in a build without that picker', async () => {
    expect(await pickPicture()).toBe('from-photos');
    requireOptionalNativeModule.mockReturnValue(null);
    expect(await pickPicture()).toBe('from-documents');
  });
});

test('only the same link, within five seconds, has come straight back', async () => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(0);
  await openInSystemBrowser(LINK);
  expect([cameStraightBack(LINK), cameStraightBack(`${LINK}other`)]).toEqual([true, false]);
  clock.mockReturnValue(5000);
  expect(cameStraightBack(LINK)).toBe(false);
  clock.mockRestore();
});
