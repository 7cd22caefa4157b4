import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Notice } from '@/components/shared/Notice';
import { reasonOf } from '@/features/checks/scan-text';
import { useLanguage } from '@/features/preferences/preferences.store';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

import { LeadCard } from './LeadCard';

/** A scan that is being checked, is waiting for the server, or has failed. */
export function NoVerdictCard({ scan, action, waitingKey = 'result.waiting' }) {
  const { colors } = useTheme();
  const t = useTranslate();
  const language = useLanguage();

  if (!scan.obstacle) {
    const spinner = <ActivityIndicator aria-hidden size="large" color={colors.info} />;
    return <LeadCard scan={scan} headline={t('result.checking')} beside={spinner} />;
  }
  return (
    <LeadCard scan={scan} headline={t(`result.advice.${scan.type}.unchecked`)} action={action}>
      {scan.phoneWarning && (
        <Notice tone="danger" icon="alert-triangle" title={t('result.phoneWarning')}>
          {reasonOf(scan.phoneWarning, language)}
        </Notice>
      )}
      <AppText>
        {t(scan.status === 'pending' ? waitingKey : `result.failures.${scan.obstacle}`)}
      </AppText>
    </LeadCard>
  );
}
