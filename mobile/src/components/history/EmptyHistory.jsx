import { router } from 'expo-router';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { Notice } from '@/components/shared/Notice';
import { retryHistoryLoad } from '@/features/history/hooks/useHistoryLoad';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

export function NoChecksYet({ icon }) {
  const t = useTranslate();
  return (
    <EmptyState icon={icon} message={t('common.noChecksYet')}>
      <Button label={t('history.startChecking')} onPress={() => router.navigate('/check')} />
    </EmptyState>
  );
}

export function NoMatches({ onShowEverything }) {
  const t = useTranslate();
  return (
    <EmptyState icon="search" message={t('history.noMatches')}>
      <Button kind="outline" label={t('history.showEverything')} onPress={onShowEverything} />
    </EmptyState>
  );
}

/** `load` comes from useHistoryLoad. Draws nothing once the history is whole. */
export function HistoryLoad({ load }) {
  const { tw, colors } = useTheme();
  const t = useTranslate();
  if (load === 'failed') {
    return (
      <View style={tw('gap-2')}>
        <Notice icon="cloud-off" title={t('history.notLoaded')}>
          {t('history.notLoadedBody')}
        </Notice>
        <Button kind="outline" label={t('history.loadAgain')} onPress={retryHistoryLoad} />
      </View>
    );
  }
  if (load !== 'loading') return null;
  return (
    <View role="status" style={tw('flex-row items-center justify-center gap-2.5 py-4')}>
      <ActivityIndicator aria-hidden color={colors.muted} />
      <AppText color="muted" style={tw('shrink')}>
        {t('history.loading')}
      </AppText>
    </View>
  );
}
