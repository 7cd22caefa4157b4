import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Reveal } from '@/components/shared/Reveal';
import { CHECK_KINDS } from '@/constants/check-kinds';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

import { Emblem } from './Emblem';

export function Welcome() {
  const { tw } = useTheme();
  const t = useTranslate();
  return (
    <Reveal style={tw('grow items-center justify-center gap-3')}>
      <Emblem />
      <AppText role="heading" variant="title" language="en" style={tw('text-center')}>
        {t('signIn.nameStart')}{' '}
        <AppText variant="title" language="en" color="brand-ink">
          {t('signIn.nameEnd')}
        </AppText>
      </AppText>
      <AppText color="muted" style={tw('px-4 text-center')}>
        {t('signIn.promise')}
      </AppText>
      <View style={tw('flex-row flex-wrap justify-center gap-2 pt-1')}>
        {CHECK_KINDS.map(({ kind, icon }) => (
          <View
            key={kind}
            style={tw('flex-row items-center gap-1.5 rounded-full bg-card px-3 py-1.5')}
          >
            <Icon name={icon} size={14} color="brand-ink" />
            <AppText variant="tag">{t(`check.${kind}.tab`)}</AppText>
          </View>
        ))}
      </View>
    </Reveal>
  );
}
