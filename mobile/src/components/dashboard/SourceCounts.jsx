import { SOURCE_ICONS } from '@/constants/scan-looks';
import { useTranslate } from '@/i18n';

import { CountBars } from './CountBars';
import { FigureCard } from './FigureCard';

export function SourceCounts({ sources }) {
  const t = useTranslate();
  const rows = Object.entries(sources).map(([source, count]) => ({
    icon: SOURCE_ICONS[source],
    label: t(`source.${source}`),
    count,
  }));
  return (
    <FigureCard title={t('dashboard.bySource')}>
      <CountBars rows={rows} tone="info" />
    </FigureCard>
  );
}
