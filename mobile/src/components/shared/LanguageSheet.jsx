import { aboutLanguage, LANGUAGES } from '@engine';

import { chooseLanguage, useLanguage } from '@/features/preferences/preferences.store';
import { useTranslate } from '@/i18n';

import { ChoiceSheet } from './ChoiceSheet';

const OPTIONS = LANGUAGES.map((language) => {
  const { name, nameInEnglish } = aboutLanguage(language);
  return {
    value: language,
    language,
    label: name,
    note: name === nameInEnglish ? null : nameInEnglish,
  };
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
