import { NotoSansTamil_400Regular } from '@expo-google-fonts/noto-sans-tamil/400Regular';
import { NotoSansTamil_700Bold } from '@expo-google-fonts/noto-sans-tamil/700Bold';

export { ta as dates } from 'date-fns/locale/ta';
export { default as texts } from './texts.js';

export const fonts = { regular: NotoSansTamil_400Regular, bold: NotoSansTamil_700Bold };
