import * as WebBrowser from 'expo-web-browser';

import { authBrowserOptions, cameStraightBack, openInSystemBrowser } from '@/lib/system-browser';

import { DefaultBrowser } from '../../modules/default-browser';
import { onPlatform } from '../support/other-apps';

jest.mock('expo-web-browser');
jest.mock('../../modules/default-browser', () => ({ DefaultBrowser: {} }));

const LINK = 'https://garden-shop.example/';
const US = 'org.urlsafetychecker.app';

function install({ chosen, withCustomTabs, others }) {
  DefaultBrowser.otherBrowsers = async () => others;
  WebBrowser.getCustomTabsSupportingBrowsersAsync.mockResolvedValue({
    defaultBrowserPackage: chosen,
    servicePackages: withCustomTabs,
  });
}

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  onPlatform('android');

  test.each([
    ['the default browser', { chosen: 'b', withCustomTabs: ['a'], others: ['a', 'b'] }, 'b'],
    ['one with Custom Tabs', { chosen: US, withCustomTabs: ['b'], others: ['a', 'b'] }, 'b'],
    ['any other browser', { chosen: US, withCustomTabs: ['not-a-browser'], others: ['a'] }, 'a'],
    ['a browser when none is the default', { withCustomTabs: [], others: ['a'] }, 'a'],
  ])('links and sign-in name %s', async (_, phone, browserPackage) => {
    install(phone);
    await openInSystemBrowser(LINK);
    expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith(LINK, { browserPackage });
    expect(await authBrowserOptions()).toMatchObject({ browserPackage, showInRecents: true });
  });

  test('with no other browser both refuse, since the link would come back', async () => {
    install({ chosen: US, withCustomTabs: [], others: [] });
    await expect(openInSystemBrowser(LINK)).rejects.toThrow('No other browser');
    await expect(authBrowserOptions()).rejects.toThrow('No other browser');
    expect(WebBrowser.openBrowserAsync).not.toHaveBeenCalled();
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
