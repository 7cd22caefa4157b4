import { readableAddress } from '@engine';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { SectionTitle } from '@/components/shared/SectionTitle';
import { Touchable } from '@/components/shared/Touchable';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

function OtherLink({ link, onCheck }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const address = readableAddress(link.target);
  const hint = t(link.isDoubtful ? 'result.otherLinks.doubtful' : 'result.otherLinks.unchecked');
  return (
    <Touchable
      testID="other-link"
      aria-label={`${address}, ${hint}`}
      onPress={() => onCheck(link)}
      style={tw('flex-row items-center gap-3 rounded-tile bg-chip px-3 py-2')}
    >
      <View style={tw('flex-1')}>
        <AppText variant="caption" language="en" numberOfLines={2}>
          {address}
        </AppText>
        <AppText variant="tag" color={link.isDoubtful ? 'danger-ink' : 'muted'}>
          {hint}
        </AppText>
      </View>
      <Icon name="search" size={18} color="muted" />
    </Touchable>
  );
}

/** The links that came with the checked one. A tap checks one; it never opens it. */
export function OtherLinks({ links, onCheck }) {
  const t = useTranslate();
  if (links.length === 0) return null;
  return (
    <Card>
      <SectionTitle>{t('result.otherLinks.title')}</SectionTitle>
      {links.map((link) => (
        <OtherLink key={link.target} link={link} onCheck={onCheck} />
      ))}
    </Card>
  );
}
