import { View } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import { Icon } from './Icon';

export function IconTile({ icon, tone = 'neutral', size = 44 }) {
  const { tw } = useTheme();
  return (
    <View
      style={[
        tw(`items-center justify-center border bg-${tone}-tint border-${tone}-line`),
        { width: size, height: size, borderRadius: size * 0.3 },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.45)} color={`${tone}-ink`} />
    </View>
  );
}
