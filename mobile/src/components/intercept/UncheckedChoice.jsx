import { errorText } from '@engine';

import { RecoveryOffer } from '@/components/recovery/Recovery';
import { NoVerdictCard } from '@/components/result/NoVerdictCard';
import { VerdictCard } from '@/components/result/VerdictCard';
import { Warning } from '@/components/result/Warning';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { Notice } from '@/components/shared/Notice';
import { RECOVERY_ACTIONS } from '@/features/checks/recovery';
import { mayHaveCheated } from '@/features/checks/scan-text';
import { useLanguage } from '@/features/preferences/preferences.store';
import { useTranslate } from '@/i18n';

function WhatIsKnown({ scan, refused }) {
  const t = useTranslate();
  const language = useLanguage();
  if (refused?.warning) return <Warning {...refused} recoveryActions={RECOVERY_ACTIONS} />;
  if (refused) {
    const title = t('intercept.cannotCheck');
    return <EmptyState icon="link" title={title} message={errorText(refused.error, language)} />;
  }
  return scan.verdict ? <VerdictCard scan={scan} /> : <NoVerdictCard scan={scan} />;
}

/** A tapped link that the server has not judged. Only its user can choose to open it. */
export function UncheckedChoice({ scan, refused, retry, openAnyway }) {
  const t = useTranslate();
  return (
    <>
      <WhatIsKnown scan={scan} refused={refused} />
      {retry && (
        <Button kind="outline" icon="refresh-cw" label={t('result.retry')} onPress={retry} />
      )}
      {/* A cached Safe has its own caution, "From cache", which this one would contradict. */}
      {openAnyway && scan?.verdict !== 'safe' && (
        <Notice tone="warning" icon="alert-circle">
          {t('intercept.uncheckedWarning')}
        </Notice>
      )}
      {openAnyway && (
        <Button kind="outline" icon="lock" label={t('intercept.openAnyway')} onPress={openAnyway} />
      )}
      {scan && mayHaveCheated(scan) && <RecoveryOffer actions={RECOVERY_ACTIONS} />}
    </>
  );
}
