import { LANGUAGES } from '@engine/vocabulary';

import { chooseLanguage, useLanguage } from '@/features/preferences/preferences.store';
import { useTranslate } from '@/i18n';
import { LANGUAGE_NAMES } from '@/i18n/language-names';

import { ChoiceSheet } from './ChoiceSheet';

const OPTIONS = LANGUAGES.map((language) => {
  const { own, english } = LANGUAGE_NAMES[language];
  return { value: language, language, label: own, note: own === english ? null : english };
});

export function LanguageSheet({ onClose }) {
  const t = useTranslate();
  return (
    <ChoiceSheet
      title={t('common.language')}
      options={OPTIONS}
      selected={useLanguage()}
      onSelect={chooseLanguage}
      onClose={onClose}
    />
  );
}
