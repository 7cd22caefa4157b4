import { readableAddress } from '@engine';
import { View } from 'react-native';

import { SOURCE_ICONS, STATE_LOOKS, stateOf } from '@/constants/scan-looks';
import { useLanguage } from '@/features/preferences/preferences.store';
import { useTranslate } from '@/i18n';
import { formatBriefly } from '@/i18n/dates';
import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';
import { VerdictBadge } from './VerdictBadge';

/** `trailing` takes the chevron's place. */
export function ScanRow({ scan, trailing, ...touchableProps }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const state = stateOf(scan);
  const time = formatBriefly(scan.createdAt, useLanguage());
  const address = readableAddress(scan.normalizedTarget);
  const when = scan.isFromCache ? `${t('result.fromCache')} · ${time}` : time;
  const spoken = [t(`verdict.${state}`), address, t(`source.${scan.source}`), when];
  return (
    <Touchable
      testID="scan-row"
      aria-label={spoken.join(', ')}
      style={tw('flex-row items-center gap-3 rounded-card border border-line bg-card p-3.5')}
      {...touchableProps}
    >
      <IconTile icon={SOURCE_ICONS[scan.source]} tone={STATE_LOOKS[state].tone} size={38} />
      <View style={tw('flex-1 gap-1.5')}>
        <AppText variant="strong" language="en" numberOfLines={1}>
          {address.replace(/^https:\/\//, '')}
        </AppText>
        <View style={tw('flex-row flex-wrap items-center gap-x-2 gap-y-1')}>
          <VerdictBadge state={state} />
          <AppText variant="caption" color="muted">
            {when}
          </AppText>
        </View>
      </View>
      {trailing ?? <Icon name="chevron-right" size={18} color="faint" />}
    </Touchable>
  );
}
