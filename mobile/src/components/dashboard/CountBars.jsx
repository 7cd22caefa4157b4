import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { IconTile } from '@/components/shared/IconTile';
import { formatCount } from '@/i18n/numbers';
import { useTheme } from '@/theme/useTheme';

/** `rows` are `{ icon, label, count }`. `language` is that of the labels, if not the app's. */
export function CountBars({ rows, tone, language }) {
  const { tw } = useTheme();
  const largest = Math.max(1, ...rows.map((row) => row.count));
  return rows.map(({ icon, label, count }) => (
    <View key={label} accessible style={tw('flex-row items-center gap-3')}>
      <IconTile icon={icon} tone={tone} size={32} />
      <View style={tw('flex-1 gap-1')}>
        <View style={tw('flex-row items-center gap-3')}>
          <AppText language={language} style={tw('min-w-0 flex-1')}>
            {label}
          </AppText>
          <AppText variant="strong" language="en">
            {formatCount(count)}
          </AppText>
        </View>
        <View style={tw('h-1 rounded-full bg-chip')}>
          <View
            style={[tw(`h-1 rounded-full bg-${tone}`), { width: `${(100 * count) / largest}%` }]}
          />
        </View>
      </View>
    </View>
  ));
}
