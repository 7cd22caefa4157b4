import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

export function Toolbar({ browser }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const bannerKind = browser.banner?.kind;
  return (
    <View style={tw('flex-row items-center gap-2 border-t border-line px-3 py-2')}>
      <IconButton
        icon="chevron-left"
        label={t('browser.back')}
        disabled={!browser.canGoBack}
        onPress={browser.back}
      />
      <IconButton
        icon="chevron-right"
        label={t('browser.forward')}
        disabled={!browser.canGoForward}
        onPress={browser.forward}
      />
      <Button
        kind={bannerKind === 'unchecked' ? 'neutral' : 'outline'}
        label={t('browser.banner.check')}
        disabled={!browser.url || browser.isChecking}
        onPress={browser.checkPage}
        style={tw('min-h-11 flex-1 px-2 py-0')}
      />
      <IconButton
        icon="more-horizontal"
        label={t('browser.more')}
        onPress={() => browser.openSheet('menu')}
      />
    </View>
  );
}
