import { screen, userEvent, waitFor } from '@testing-library/react-native';
import * as extension from 'expo-share-extension';
import { BackHandler, Linking } from 'react-native';

import { readSharedToken } from '@/features/share/shared-folder';

import { launchApp, withSignedInPhone } from '../support/app';
import { withAppGroup } from '../support/app-group';
import { onPlatform, shareOnAndroid, shareOnIos } from '../support/other-apps';

jest.mock('expo-share-extension', () => ({ close: jest.fn(), openHostApp: jest.fn() }));

const LINK = 'https://prize-desk.example/claim';
const MESSAGE = `Dear Meena, you won! Claim at ${LINK}, or see https://second.example/ today.`;

const world = withSignedInPhone();

beforeEach(() => world.backend.behave({ score: 85 }));

async function expectVerdictThenDone() {
  await waitFor(() => expect(screen.getByTestId('verdict')).toHaveTextContent(/Risky/));
  const { body } = await world.backend.call(world.token, 'GET', '/scans');
  expect(body.scans).toMatchObject([{ target: LINK, source: 'share' }]);
  expect(screen.getByTestId('score')).toHaveTextContent('85');
  expect(screen.getByTestId('reason')).toHaveTextContent(body.scans[0].reason);
  expect(screen.getByRole('button', { name: 'Open in app' })).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));
}

describe('on Android', () => {
  onPlatform('android');

  test('acceptance 8: the share activity shows a verdict without leaving the host app', async () => {
    const finish = jest.spyOn(BackHandler, 'exitApp');
    shareOnAndroid(MESSAGE);
    await expectVerdictThenDone();

    expect(finish).toHaveBeenCalledTimes(1);
    expect(Linking.openURL).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  withAppGroup();

  test('acceptance 8: the share extension shows a verdict without leaving the host app', async () => {
    launchApp();
    await waitFor(async () => expect(await readSharedToken()).toBe(world.token));
    screen.unmount();

    shareOnIos({ text: MESSAGE });
    await expectVerdictThenDone();

    expect(extension.close).toHaveBeenCalledTimes(1);
    expect(extension.openHostApp).not.toHaveBeenCalled();
  });
});
