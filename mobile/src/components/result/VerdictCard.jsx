import { AppText } from '@/components/shared/AppText';
import { Notice } from '@/components/shared/Notice';
import { reasonOf } from '@/features/checks/scan-text';
import { useLanguage } from '@/features/preferences/preferences.store';
import { useTranslate } from '@/i18n';

import { Gauge } from './Gauge';
import { LeadCard } from './LeadCard';

export function VerdictCard({ scan, action }) {
  const t = useTranslate();
  const language = useLanguage();
  return (
    <LeadCard
      scan={scan}
      action={action}
      headline={t(`result.advice.${scan.type}.${scan.verdict}`)}
      beside={<Gauge score={scan.phishingScore} verdict={scan.verdict} />}
    >
      {scan.isFromCache && (
        <Notice icon="archive" title={t('result.fromCache')}>
          {t('result.fromCacheBody')}{' '}
          {t(scan.status === 'pending' ? 'result.willCheckAgain' : 'result.failures.timeout')}
        </Notice>
      )}
      <AppText testID="reason">{reasonOf(scan, language)}</AppText>
    </LeadCard>
  );
}
