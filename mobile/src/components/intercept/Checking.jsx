import { readableAddress } from '@engine';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

export function Checking({ target }) {
  const { tw, colors } = useTheme();
  const t = useTranslate();
  return (
    <View style={tw('items-center gap-3 py-4')}>
      <ActivityIndicator aria-hidden size="large" color={colors.info} />
      <AppText role="heading" variant="heading" aria-live="polite">
        {t('result.checking')}
      </AppText>
      <AppText
        variant="caption"
        color="muted"
        language="en"
        numberOfLines={2}
        style={tw('max-w-full text-center')}
      >
        {target && readableAddress(target)}
      </AppText>
    </View>
  );
}
