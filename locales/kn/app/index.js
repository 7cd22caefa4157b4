import { NotoSansKannada_400Regular } from '@expo-google-fonts/noto-sans-kannada/400Regular';
import { NotoSansKannada_700Bold } from '@expo-google-fonts/noto-sans-kannada/700Bold';

export { kn as dates } from 'date-fns/locale/kn';
export { default as texts } from './texts.js';

export const fonts = { regular: NotoSansKannada_400Regular, bold: NotoSansKannada_700Bold };
