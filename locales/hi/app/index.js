import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';

export { hi as dates } from 'date-fns/locale/hi';
export { default as texts } from './texts.js';

export const fonts = { regular: NotoSansDevanagari_400Regular, bold: NotoSansDevanagari_700Bold };
