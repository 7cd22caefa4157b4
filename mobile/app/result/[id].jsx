import { useLocalSearchParams } from 'expo-router';

import { ScanResult } from '@/components/result/ScanResult';
import { DetailHeader } from '@/components/shared/DetailHeader';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { useScan } from '@/features/checks/hooks/useScan';
import { useTranslate } from '@/i18n';
import { goBack } from '@/lib/navigation';

export default function ResultScreen() {
  const t = useTranslate();
  const scan = useScan(useLocalSearchParams().id);
  return (
    <Screen header={<DetailHeader title={t('result.title')} onBack={goBack} />}>
      {scan && <ScanResult scan={scan} />}
      {scan === null && <EmptyState icon="search" message={t('result.gone')} />}
    </Screen>
  );
}
