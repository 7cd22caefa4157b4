import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';

export function FigureCard({ title, note, children }) {
  return (
    <Card>
      <View>
        <AppText role="heading" aria-level={2} variant="strong">
          {title}
        </AppText>
        {note && (
          <AppText variant="caption" color="muted">
            {note}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}
