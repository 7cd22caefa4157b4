import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { VerdictBadge } from '@/components/shared/VerdictBadge';
import { STATE_LOOKS, stateOf } from '@/constants/scan-looks';
import { useTheme } from '@/theme/useTheme';

import { Addresses } from './Addresses';

/** The top of a result: its state, what to do, and the address that it is about. */
export function LeadCard({ scan, headline, beside, action, children }) {
  const { tw } = useTheme();
  const state = stateOf(scan);
  return (
    <Card stripe={STATE_LOOKS[state].tone}>
      <View style={tw('flex-row flex-wrap items-center justify-between gap-2')}>
        <View style={tw('max-w-full')}>
          <VerdictBadge state={state} isLarge />
        </View>
        {beside}
      </View>
      <AppText role="heading" variant="title" aria-live="polite">
        {headline}
      </AppText>
      {action}
      <Addresses scan={scan} />
      {children}
    </Card>
  );
}
