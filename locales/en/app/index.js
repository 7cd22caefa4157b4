import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Sora_700Bold } from '@expo-google-fonts/sora/700Bold';

export { enIN as dates } from 'date-fns/locale/en-IN';
export { default as texts } from './texts.js';

export const fonts = { regular: DMSans_400Regular, bold: DMSans_700Bold, display: Sora_700Bold };
