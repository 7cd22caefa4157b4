// What a person does to check an address, through the real screens.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readAll } from '@/lib/database';

import { launchApp } from './app';

export const KNOWN = 'https://www.wikipedia.org/';
export const SCAM = 'https://hdfc-netbanking-kyc.example/login';

export const button = (name) => screen.findByRole('button', { name });
export const press = async (name) => void fireEvent.press(await button(name));
export const seeVerdict = (word) =>
  waitFor(() => expect(screen.getByTestId('verdict')).toHaveTextContent(word, { exact: false }));
export const storedScans = () => readAll('SELECT * FROM scans ORDER BY createdAt');
export const goHome = () => press('Back');

export async function check(text, tab = 'Link') {
  fireEvent.press(await screen.findByRole('tab', { name: tab }));
  fireEvent.changeText(screen.getByPlaceholderText(/example\.com/), text);
  await press('Check');
}

export async function launchAndCheck(text, tab) {
  launchApp();
  await check(text, tab);
}
