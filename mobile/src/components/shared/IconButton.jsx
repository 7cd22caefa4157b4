import { useTheme } from '@/theme/useTheme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, style, ...props }) {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[tw('items-center justify-center rounded-control border border-line bg-card'), style]}
      {...props}
    >
      <Icon name={icon} />
    </Touchable>
  );
}
