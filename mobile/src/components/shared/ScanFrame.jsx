import { View } from 'react-native';

import { useTheme } from '@/theme/useTheme';

const CORNERS = [
  'top-0 left-0 border-t-[3px] border-l-[3px] rounded-tl-xl',
  'top-0 right-0 border-t-[3px] border-r-[3px] rounded-tr-xl',
  'bottom-0 left-0 border-b-[3px] border-l-[3px] rounded-bl-xl',
  'bottom-0 right-0 border-b-[3px] border-r-[3px] rounded-br-xl',
];

/** Marks the four corners of its parent, like a viewfinder. */
export function ScanFrame() {
  const { tw } = useTheme();
  return CORNERS.map((corner) => (
    <View key={corner} style={tw('absolute h-7 w-7 border-brand', corner)} />
  ));
}
