import { displayHost } from '@engine';

import { Card } from '@/components/shared/Card';
import { Fact } from '@/components/shared/Fact';
import { useLanguage } from '@/features/preferences/preferences.store';
import { useTranslate } from '@/i18n';
import { formatDateAndTime } from '@/i18n/dates';

export function Details({ scan }) {
  const t = useTranslate();
  return (
    <Card>
      <Fact
        label={t('result.domain')}
        value={scan.domain && displayHost(scan.domain)}
        language="en"
      />
      <Fact label={t('result.source')} value={t(`source.${scan.source}`)} />
      <Fact label={t('result.time')} value={formatDateAndTime(scan.createdAt, useLanguage())} />
    </Card>
  );
}
