import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp } from '../../support/app';

export async function press(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export function launchIntoTab(name) {
  launchApp();
  return press('tab', name);
}
