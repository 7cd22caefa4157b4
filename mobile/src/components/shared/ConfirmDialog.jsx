import { useState } from 'react';
import { Modal, Platform, ScrollView, View } from 'react-native';

import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

/** iOS drops Safari or a picker that is presented while a Modal closes, so an answer waits. */
function useAnswerOnceClosed(answer) {
  const [waiting, setWaiting] = useState(null);
  return {
    choose: Platform.OS === 'ios' ? (choice) => setWaiting(() => () => answer(choice)) : answer,
    visible: !waiting,
    onDismiss() {
      setWaiting(null);
      waiting?.();
    },
  };
}

/** Draws useConfirmation's question. The harmless answer is the prominent one, and may be the only one. */
export const ConfirmDialog = (props) => props.question && <OpenDialog {...props} />;

function OpenDialog({ question, children }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const { title, body, icon, tone = 'danger', confirmLabel, cancelLabel, answer } = question;
  const { choose, ...closing } = useAnswerOnceClosed(answer);
  // For a question whose prominent answer does more than close it.
  const dismiss = question.dismiss ?? (() => answer(false));
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={dismiss}
      {...closing}
    >
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        style={tw('bg-scrim')}
        contentContainerStyle={tw('grow justify-center p-6')}
      >
        <View
          style={tw(
            'w-full max-w-100 items-center gap-3 self-center p-6',
            'rounded-sheet border border-line-strong bg-card',
          )}
        >
          <IconTile icon={icon} tone={tone} size={66} />
          <AppText role="heading" variant="heading" style={tw('text-center')}>
            {title}
          </AppText>
          <AppText color="muted" style={tw('self-stretch text-center')}>
            {body}
          </AppText>
          {children}
          <View style={tw('gap-2 self-stretch pt-2')}>
            <Button
              kind="neutral"
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => choose(false)}
            />
            {confirmLabel && (
              <Button kind="outline" label={confirmLabel} onPress={() => choose(true)} />
            )}
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}
