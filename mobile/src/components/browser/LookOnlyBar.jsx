import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

export function LookOnlyBar({ onUnlock }) {
  const { tw } = useTheme();
  const t = useTranslate();
  return (
    <View style={tw('flex-row items-center gap-2.5 border-t border-line bg-card py-1.5 pl-4 pr-3')}>
      <Icon name="eye" size={18} />
      <AppText variant="caption" style={tw('flex-1')}>
        {t('browser.lookOnly.title')}
      </AppText>
      <Button
        kind="outline"
        label={t('browser.lookOnly.leave')}
        onPress={onUnlock}
        style={tw('min-h-11 px-3 py-0')}
      />
    </View>
  );
}
