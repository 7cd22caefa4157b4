import { View } from 'react-native';

import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

const FIRST_STEP = 0.08;

export function ProgressBar({ progress }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const percent = Math.round(Math.max(progress, FIRST_STEP) * 100);
  return (
    <View
      role="progressbar"
      aria-label={t('browser.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[tw('absolute bottom-0 left-0 h-[3px] bg-info'), { width: `${percent}%` }]}
    />
  );
}
