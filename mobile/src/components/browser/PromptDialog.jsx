import { useState } from 'react';
import { View } from 'react-native';

import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { TextField } from '@/components/shared/TextField';
import { wordingFor } from '@/features/browser/prompt-text';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

/** The policy's question, or a page's own, when it does not take the whole screen. */
export function PromptDialog({ browser: { prompt, accept, decline, close } }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const [typed, setTyped] = useState(null);
  const takesReply = prompt.question?.kind === 'prompt';
  const reply = typed?.prompt === prompt ? typed.text : (prompt.question?.value ?? '');
  const harmlessAnswer = prompt.kind === 'field' ? close : decline;
  const question = {
    ...wordingFor(prompt, t),
    answer: (isConfirmed) => (isConfirmed ? accept(prompt, reply) : harmlessAnswer()),
    dismiss: decline,
  };
  return (
    <ConfirmDialog question={question}>
      {takesReply && (
        <View style={tw('self-stretch')}>
          <TextField
            label={t('browser.dialog.reply')}
            value={reply}
            onChangeText={(text) => setTyped({ prompt, text })}
          />
        </View>
      )}
    </ConfirmDialog>
  );
}
