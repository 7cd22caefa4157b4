import { aboutLanguage } from '@engine';
import { useState } from 'react';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { LanguageSheet } from '@/components/shared/LanguageSheet';
import { Touchable } from '@/components/shared/Touchable';
import { useLanguage } from '@/features/preferences/preferences.store';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

export function LanguageButton() {
  const { tw } = useTheme();
  const t = useTranslate();
  const name = aboutLanguage(useLanguage()).name;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${t('common.language')}: ${name}`}
        onPress={() => setIsOpen(true)}
        style={tw(
          'flex-row items-center gap-2 self-end px-4',
          'rounded-full border border-line-strong bg-card',
        )}
      >
        <Icon name="globe" size={16} color="brand-ink" />
        <AppText variant="strong">{name}</AppText>
        <Icon name="chevron-down" size={16} color="muted" />
      </Touchable>
      {isOpen && <LanguageSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
