import { router, useIsFocused } from 'expo-router';
import { View } from 'react-native';

import { HistoryLoad } from '@/components/history/EmptyHistory';
import { EmptyState } from '@/components/shared/EmptyState';
import { ScanRow } from '@/components/shared/ScanRow';
import { SectionTitle } from '@/components/shared/SectionTitle';
import { useRecentScans } from '@/features/checks/hooks/useScan';
import { useHistoryLoad } from '@/features/history/hooks/useHistoryLoad';
import { useTranslate } from '@/i18n';
import { resultRoute } from '@/lib/navigation';
import { useTheme } from '@/theme/useTheme';

export function RecentScans() {
  const { tw } = useTheme();
  const t = useTranslate();
  const scans = useRecentScans({ isActive: useIsFocused() });
  const load = useHistoryLoad();
  return (
    <View style={tw('gap-3')}>
      <SectionTitle>{t('check.recent')}</SectionTitle>
      {scans?.length === 0 && <HistoryLoad load={load} />}
      {scans?.length === 0 && load === 'whole' && (
        <EmptyState icon="search" message={t('common.noChecksYet')} />
      )}
      {scans?.map((scan) => (
        <ScanRow key={scan.id} scan={scan} onPress={() => router.push(resultRoute(scan.id))} />
      ))}
    </View>
  );
}
