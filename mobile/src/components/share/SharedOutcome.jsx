import { errorText } from '@engine';

import { Checking } from '@/components/intercept/Checking';
import { LeadCard } from '@/components/result/LeadCard';
import { VerdictCard } from '@/components/result/VerdictCard';
import { AppText } from '@/components/shared/AppText';
import { EmptyState } from '@/components/shared/EmptyState';
import { useLanguage } from '@/features/preferences/preferences.store';
import { useTranslate } from '@/i18n';

function NoLink({ error, code }) {
  const t = useTranslate();
  const language = useLanguage();
  if (code?.kind === 'upi') {
    const title = t('share.paymentTitle');
    return <EmptyState icon="credit-card" title={title} message={t('share.paymentBody')} />;
  }
  const message = error === 'no-link' ? t('share.noLink') : errorText(error, language);
  return <EmptyState icon="link" title={t('share.notCheckedTitle')} message={message} />;
}

export function SharedOutcome({ input, scan, mustSignIn }) {
  const t = useTranslate();
  if (input.error) return <NoLink {...input} />;
  if (mustSignIn) {
    return (
      <EmptyState icon="log-in" title={t('share.signInTitle')} message={t('share.signInBody')} />
    );
  }
  if (scan?.verdict) return <VerdictCard scan={scan} />;
  if (!scan?.obstacle) return <Checking target={input.target} />;

  // Result's own card for this state would bring the model into the iOS extension.
  return (
    <LeadCard scan={scan} headline={t(`result.advice.${scan.type}.unchecked`)}>
      <AppText>
        {t(scan.status === 'pending' ? 'share.offline' : `result.failures.${scan.obstacle}`)}
      </AppText>
    </LeadCard>
  );
}
