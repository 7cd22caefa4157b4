import { View } from 'react-native';

import { STATE_LOOKS } from '@/constants/scan-looks';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** A scan's state as word, icon and colour together. */
export function VerdictBadge({ state, isLarge = false }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const { icon, box, ink } = STATE_LOOKS[state];
  return (
    <View
      testID={isLarge ? 'verdict' : 'badge'}
      style={tw(
        'max-w-full flex-row items-center self-start rounded-full border',
        isLarge ? 'gap-2 px-4 py-2' : 'gap-1 px-2 py-0.5',
        box,
      )}
    >
      <Icon name={icon} size={isLarge ? 22 : 13} color={ink} />
      <AppText variant={isLarge ? 'heading' : 'tag'} color={ink} style={tw('shrink')}>
        {t(`verdict.${state}`)}
      </AppText>
    </View>
  );
}
