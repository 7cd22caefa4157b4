import { Modal, View } from 'react-native';

import { Warning } from '@/components/result/Warning';
import { AppText } from '@/components/shared/AppText';
import { BottomSheet } from '@/components/shared/BottomSheet';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { Segments } from '@/components/shared/Segments';
import { TextField } from '@/components/shared/TextField';
import { Touchable } from '@/components/shared/Touchable';
import { CHECK_KINDS } from '@/constants/check-kinds';
import { useCheckForm } from '@/features/checks/hooks/useCheckForm';
import { RECOVERY_ACTIONS } from '@/features/checks/recovery';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

const MOST_LINES = 5;
const LETTERS_A_LINE = 22;

/** A phone's field grows by itself up to this number, but the web's is exactly so high. */
function linesFor(text) {
  const lines = Math.floor(text.length / LETTERS_A_LINE) + text.split('\n').length;
  return Math.min(lines, MOST_LINES);
}

function PasteButton({ onPress }) {
  const { tw } = useTheme();
  const label = useTranslate()('check.paste');
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={tw('flex-row items-center gap-1.5 rounded-tile bg-brand-tint px-3')}
    >
      <Icon name="clipboard" size={16} color="brand-ink" />
      <AppText variant="tag" color="brand-ink">
        {label}
      </AppText>
    </Touchable>
  );
}

function WarningSheet({ warned, onClose }) {
  const t = useTranslate();
  const done = <Button kind="neutral" label={t('share.done')} onPress={onClose} />;
  return (
    <Modal transparent statusBarTranslucent aria-label={t('result.title')} onRequestClose={onClose}>
      <BottomSheet onClose={onClose} footer={done}>
        <Warning {...warned} recoveryActions={RECOVERY_ACTIONS} />
      </BottomSheet>
    </Modal>
  );
}

export function CheckForm() {
  const { tw } = useTheme();
  const t = useTranslate();
  const { kind, chooseKind, text, setText, paste, submit, error, warned, closeWarning } =
    useCheckForm();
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
          // A field of one line would drop the line breaks of a pasted message, which are evidence.
          multiline
          blurOnSubmit
          numberOfLines={linesFor(text)}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submit}
          error={error}
          trailing={text ? clearButton : <PasteButton onPress={paste} />}
        />
        <Button icon="search" label={t('check.submit')} onPress={submit} />
      </Card>
      {warned && <WarningSheet warned={warned} onClose={closeWarning} />}
    </View>
  );
}
