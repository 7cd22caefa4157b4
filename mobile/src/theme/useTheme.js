import { clsx } from 'clsx';
import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { create } from 'twrnc';

import { usePreferences } from '@/features/preferences/preferences.store';

import { PALETTES } from './palette';

function buildTheme(scheme) {
  const colors = PALETTES[scheme];
  const borderRadius = { tile: '12px', control: '14px', card: '20px', sheet: '26px' };
  const tailwind = create({ theme: { colors, extend: { borderRadius } } });
  return { scheme, colors, tw: (...classes) => tailwind.style(clsx(classes)) };
}

const THEMES = { light: buildTheme('light'), dark: buildTheme('dark') };

/** Keeps the parts inside in one scheme, as the camera view needs. */
export const FixedScheme = createContext(null);

/** `{ tw, colors, scheme }`. `tw` takes Tailwind classes the way that clsx does. */
export function useTheme() {
  const fixed = use(FixedScheme);
  const appearance = usePreferences((preferences) => preferences.appearance);
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return THEMES[fixed ?? (appearance === 'system' ? deviceScheme : appearance)];
}
