import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Notice } from '@/components/shared/Notice';
import { usePhoneWarning } from '@/features/checks/hooks/usePhoneWarning';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

import { LeadCard } from './LeadCard';

/** A scan that is being checked, is waiting for the server, or has failed. */
export function NoVerdictCard({ scan }) {
  const { colors } = useTheme();
  const t = useTranslate();
  const warning = usePhoneWarning(scan);

  if (!scan.obstacle) {
    const spinner = <ActivityIndicator aria-hidden size="large" color={colors.info} />;
    return <LeadCard scan={scan} headline={t('result.checking')} beside={spinner} />;
  }
  return (
    <LeadCard scan={scan} headline={t(`result.advice.${scan.type}.unchecked`)}>
      {warning && (
        <Notice tone="danger" icon="alert-triangle" title={t('result.phoneWarning')}>
          {warning}
        </Notice>
      )}
      <AppText>
        {t(scan.status === 'pending' ? 'result.waiting' : `result.failures.${scan.obstacle}`)}
      </AppText>
    </LeadCard>
  );
}
