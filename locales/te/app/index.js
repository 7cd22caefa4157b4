import { NotoSansTelugu_400Regular } from '@expo-google-fonts/noto-sans-telugu/400Regular';
import { NotoSansTelugu_700Bold } from '@expo-google-fonts/noto-sans-telugu/700Bold';

export { te as dates } from 'date-fns/locale/te';
export { default as texts } from './texts.js';

export const fonts = { regular: NotoSansTelugu_400Regular, bold: NotoSansTelugu_700Bold };
