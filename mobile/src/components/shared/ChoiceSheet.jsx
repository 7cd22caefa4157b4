import { Modal, View } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Picks one of `options`: `{ value, label, language?, note? }`, where the note is in English. */
export function ChoiceSheet({ title, options, selected, onSelect, onClose }) {
  const { tw } = useTheme();

  function choose(value) {
    onSelect(value);
    onClose();
  }

  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <BottomSheet onClose={onClose}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <View role="radiogroup" aria-label={title} style={tw('gap-2')}>
          {options.map(({ value, label, language, note }) => (
            <Touchable
              key={label}
              role="radio"
              aria-checked={value === selected}
              onPress={() => choose(value)}
              style={tw(
                'min-h-13 flex-row items-center gap-3 rounded-control border px-4',
                value === selected ? 'border-info-line bg-info-tint' : 'border-line bg-raised',
              )}
            >
              <AppText variant="strong" language={language} style={tw('shrink')}>
                {label}
              </AppText>
              <AppText variant="caption" color="muted" language="en" style={tw('grow')}>
                {note}
              </AppText>
              {value === selected && <Icon name="check" color="info-ink" />}
            </Touchable>
          ))}
        </View>
      </BottomSheet>
    </Modal>
  );
}
