import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { STATE_LOOKS } from '@/constants/scan-looks';
import { stackDays } from '@/features/insights/stack-days';
import { useLanguage } from '@/features/preferences/preferences.store';
import { useTranslate } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { formatCount } from '@/i18n/numbers';
import { useTheme } from '@/theme/useTheme';

import { FigureCard } from './FigureCard';
import { StackedLines } from './StackedLines';

const AxisLabel = (props) => <AppText variant="caption" color="muted" {...props} />;

function Legend({ layers }) {
  const { tw } = useTheme();
  const t = useTranslate();
  return (
    <View style={tw('flex-row flex-wrap gap-x-4 gap-y-1')}>
      {layers.map(({ verdict, total }) => (
        <View key={verdict} style={tw('flex-row items-center gap-1.5')}>
          <Icon name={STATE_LOOKS[verdict].icon} size={14} color={STATE_LOOKS[verdict].tone} />
          <AppText variant="caption">{`${t(`verdict.${verdict}`)} ${formatCount(total)}`}</AppText>
        </View>
      ))}
    </View>
  );
}

export function DailyChart({ days }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const language = useLanguage();
  const { layers, ceiling } = stackDays(days);
  const count = layers.reduce((sum, layer) => sum + layer.total, 0);
  const summary = t('dashboard.inThirtyDays', { count, number: formatCount(count) });
  return (
    <FigureCard title={t('dashboard.perDay')} note={summary}>
      <View accessible role="img" aria-label={`${t('dashboard.perDay')}. ${summary}`}>
        <View style={tw('flex-row gap-2 pt-2')}>
          <View style={tw('-my-2 items-end justify-between')}>
            {[ceiling, ceiling / 2, 0].map((level) => (
              <AxisLabel key={level} language="en">
                {formatCount(level)}
              </AxisLabel>
            ))}
          </View>
          <View style={tw('flex-1')}>
            <StackedLines layers={layers} ceiling={ceiling} />
          </View>
        </View>
        <View style={tw('flex-row justify-between pl-4 pt-2')}>
          <AxisLabel>{formatDate(days[0].date, 'd MMM', language)}</AxisLabel>
          <AxisLabel>{t('dashboard.today')}</AxisLabel>
        </View>
      </View>
      <Legend layers={layers} />
    </FigureCard>
  );
}
