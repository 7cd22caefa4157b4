import { Button } from '@/components/shared/Button';
import { RECOVERY_ACTIONS } from '@/features/checks/recovery';
import { useTranslate } from '@/i18n';

import { RecoveryList } from './Recovery';

/** The steps as the whole of a sheet. */
export function RecoverySteps({ onDone }) {
  const t = useTranslate();
  return (
    <>
      <RecoveryList actions={RECOVERY_ACTIONS} />
      <Button kind="outline" label={t('share.done')} onPress={onDone} />
    </>
  );
}
