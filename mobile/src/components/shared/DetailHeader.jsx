import { View } from 'react-native';

import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export function DetailHeader({ title, onBack }) {
  const { tw } = useTheme();
  const t = useTranslate();
  return (
    <View style={tw('flex-row items-center gap-3 px-4 py-2')}>
      <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />
      <AppText role="heading" variant="heading" style={tw('flex-1 text-center')}>
        {title}
      </AppText>
      <View style={tw('w-11')} />
    </View>
  );
}
