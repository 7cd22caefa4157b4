import { Children } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/shared/Card';
import { SectionTitle } from '@/components/shared/SectionTitle';
import { useTheme } from '@/theme/useTheme';

/** A pill heading over a card, with a line between its children. */
export function SettingsGroup({ title, children }) {
  const { tw } = useTheme();
  return (
    <View style={tw('gap-2')}>
      <View style={tw('self-start rounded-full border border-line bg-card px-3 py-1')}>
        <SectionTitle>{title}</SectionTitle>
      </View>
      <Card style={tw('gap-0 p-0')}>
        {Children.toArray(children).map((child, index) => (
          <View key={child.key} style={tw(index > 0 && 'border-t border-line')}>
            {child}
          </View>
        ))}
      </Card>
    </View>
  );
}
