import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { useTranslate } from '@/i18n';

export function NoMatches({ onShowEverything }) {
  const t = useTranslate();
  return (
    <EmptyState icon="search" message={t('history.noMatches')}>
      <Button kind="outline" label={t('history.showEverything')} onPress={onShowEverything} />
    </EmptyState>
  );
}
