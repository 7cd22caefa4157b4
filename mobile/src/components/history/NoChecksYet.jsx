import { router } from 'expo-router';

import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { useTranslate } from '@/i18n';

export function NoChecksYet({ icon }) {
  const t = useTranslate();
  return (
    <EmptyState icon={icon} message={t('common.noChecksYet')}>
      <Button label={t('history.startChecking')} onPress={() => router.navigate('/check')} />
    </EmptyState>
  );
}
