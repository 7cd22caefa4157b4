import { errorText } from '@engine';

import { NoVerdictCard } from '@/components/result/NoVerdictCard';
import { VerdictCard } from '@/components/result/VerdictCard';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { Notice } from '@/components/shared/Notice';
import { useLanguage } from '@/features/preferences/preferences.store';
import { useTranslate } from '@/i18n';

function WhatIsKnown({ scan, error }) {
  const t = useTranslate();
  const language = useLanguage();
  if (error) {
    const title = t('intercept.cannotCheck');
    return <EmptyState icon="link" title={title} message={errorText(error, language)} />;
  }
  return scan.verdict ? <VerdictCard scan={scan} /> : <NoVerdictCard scan={scan} />;
}

/** A tapped link that the server has not judged. Only its user can choose to open it. */
export function UncheckedChoice({ scan, error, retry, openAnyway, onCancel }) {
  const t = useTranslate();
  return (
    <>
      <WhatIsKnown scan={scan} error={error} />
      {retry && (
        <Button kind="neutral" icon="refresh-cw" label={t('result.retry')} onPress={retry} />
      )}
      <Button kind={retry ? 'outline' : 'neutral'} label={t('common.cancel')} onPress={onCancel} />
      {openAnyway && (
        <>
          <Notice tone="warning" icon="alert-circle">
            {t('intercept.uncheckedWarning')}
          </Notice>
          <Button
            kind="outline"
            icon="lock"
            label={t('intercept.openAnyway')}
            onPress={openAnyway}
          />
        </>
      )}
    </>
  );
}
