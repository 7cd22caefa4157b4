import { signalName } from '@engine';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { SectionTitle } from '@/components/shared/SectionTitle';
import { useLanguage } from '@/features/preferences/preferences.store';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

export function Signals({ scan }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const language = useLanguage();
  const isRisky = scan.verdict === 'risky';
  if (scan.signals.length === 0) return null;
  return (
    <Card>
      <SectionTitle>{t('result.signals')}</SectionTitle>
      <View role="list" style={tw('gap-2')}>
        {scan.signals.map((code) => (
          <View key={code} role="listitem" style={tw('flex-row items-center gap-2.5')}>
            <Icon
              name={isRisky ? 'flag' : 'info'}
              size={16}
              color={isRisky ? 'danger-ink' : 'muted'}
            />
            <AppText style={tw('flex-1')}>{signalName(code, language) ?? code}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}
