import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { IconTile } from '@/components/shared/IconTile';
import { STATE_LOOKS } from '@/constants/scan-looks';
import { useTranslate } from '@/i18n';
import { formatCount } from '@/i18n/numbers';
import { useTheme } from '@/theme/useTheme';

const ROOM_FOR_LARGE_DIGITS = 1000;

function Total({ testID, icon, tone, count, label }) {
  const { tw } = useTheme();
  return (
    <Card accessible style={tw('flex-1 gap-2 px-3 py-3.5')}>
      <View style={tw('flex-row flex-wrap items-center gap-2.5')}>
        <IconTile icon={icon} tone={tone} size={36} />
        <AppText
          testID={testID}
          variant={count < ROOM_FOR_LARGE_DIGITS ? 'number' : 'heading'}
          language="en"
        >
          {formatCount(count)}
        </AppText>
      </View>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
    </Card>
  );
}

export function Totals({ totals, riskyThisMonth }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const totalOf = (verdict) => (
    <Total
      testID={`total-${verdict}`}
      icon={STATE_LOOKS[verdict].icon}
      tone={STATE_LOOKS[verdict].tone}
      count={totals[verdict]}
      label={t(`verdict.${verdict}`)}
    />
  );
  return (
    <View style={tw('gap-3')}>
      <View style={tw('flex-row gap-3')}>
        {totalOf('safe')}
        {totalOf('risky')}
      </View>
      <View style={tw('flex-row gap-3')}>
        {totalOf('unknown')}
        <Total
          testID="risky-this-month"
          icon="calendar"
          tone="danger"
          count={riskyThisMonth}
          label={t('dashboard.riskyThisMonth', { count: riskyThisMonth })}
        />
      </View>
    </View>
  );
}
