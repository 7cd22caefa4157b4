import Feather from '@expo/vector-icons/Feather';

import { useTheme } from '@/theme/useTheme';

/** Always decoration: the meaning is in the text or the label beside it. */
export function Icon({ name, size = 20, color = 'ink' }) {
  const { colors } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}
