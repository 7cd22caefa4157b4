import { ScrollView } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

const ICONS = {
  offline: 'wifi-off',
  certificate: 'unlock',
  loop: 'repeat',
  crash: 'zap-off',
  unreachable: 'cloud-off',
  nameless: 'eye-off',
  empty: 'file',
  wipe: 'trash-2',
  missing: 'link',
  install: 'slash',
  download: 'file-text',
  saving: 'download',
  unsaved: 'file-text',
  handedOver: 'external-link',
};

export function FailurePage({ failure: { kind, site, canRetry, exit }, onRetry, onBack, onLeave }) {
  const { tw } = useTheme();
  const t = useTranslate();
  return (
    <ScrollView
      testID="browser-failure"
      aria-live="polite"
      style={tw('absolute inset-0 bg-page')}
      contentContainerStyle={tw('w-full max-w-140 grow justify-center self-center')}
    >
      <EmptyState
        icon={ICONS[kind]}
        title={t(`browser.failure.${kind}.title`)}
        message={t(`browser.failure.${kind}.body`)}
      >
        {site && (
          <AppText variant="strong" language="en" style={tw('pb-1 text-center')}>
            {site}
          </AppText>
        )}
        <Button kind="neutral" label={t('browser.goBack')} onPress={onBack} />
        {canRetry && <Button kind="outline" label={t('browser.tryAgain')} onPress={onRetry} />}
        {exit && (
          <Button
            kind="outline"
            icon="external-link"
            label={t('browser.menu.system')}
            onPress={() => onLeave(exit)}
          />
        )}
      </EmptyState>
    </ScrollView>
  );
}
