import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { IconButton } from '@/components/shared/IconButton';
import { Segments } from '@/components/shared/Segments';
import { TextField } from '@/components/shared/TextField';
import { CHECK_KINDS } from '@/constants/check-kinds';
import { useCheckForm } from '@/features/checks/hooks/useCheckForm';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

import { PasteButton } from './PasteButton';

export function CheckForm() {
  const { tw } = useTheme();
  const t = useTranslate();
  const { kind, chooseKind, text, setText, paste, submit, error } = useCheckForm();
  const tabs = CHECK_KINDS.map((tab) => ({
    value: tab.kind,
    icon: tab.icon,
    label: t(`check.${tab.kind}.tab`),
  }));
  const clearButton = <IconButton icon="x" label={t('check.clear')} onPress={() => setText('')} />;

  return (
    <View style={tw('gap-3')}>
      <Segments label={t('check.kinds')} options={tabs} selected={kind} onSelect={chooseKind} />
      <Card stripe="brand">
        <TextField
          label={t(`check.${kind}.label`)}
          placeholder={t(`check.${kind}.example`)}
          inputMode={kind === 'email' ? 'email' : 'url'}
          autoComplete="off"
          enterKeyHint="go"
          value={text}
          onChangeText={setText}
          onSubmitEditing={submit}
          error={error}
          trailing={text ? clearButton : <PasteButton onPress={paste} />}
        />
        <Button icon="search" label={t('check.submit')} onPress={submit} />
      </Card>
    </View>
  );
}
