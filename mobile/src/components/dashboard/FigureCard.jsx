import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';

/** Focusable, because the Dashboard has no control by which a keyboard could scroll it. */
export function FigureCard({ title, note, children }) {
  return (
    <Card role="group" aria-label={title} tabIndex={0}>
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
