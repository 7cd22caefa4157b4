import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Screen } from '@/components/shared/Screen';
import { LanguageButton } from '@/components/sign-in/LanguageButton';
import { Welcome } from '@/components/sign-in/Welcome';
import { useSignIn } from '@/features/session/hooks/useSignIn';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

export default function SignInScreen() {
  const { tw } = useTheme();
  const t = useTranslate();
  const { signIn, isReady, isBusy, problem } = useSignIn();
  return (
    <Screen>
      <LanguageButton />
      <Welcome />
      <View style={tw('gap-3')}>
        {problem && (
          <Notice tone="danger" icon="alert-circle">
            {t(`signIn.problems.${problem}`)}
          </Notice>
        )}
        <Button
          icon="log-in"
          label={t('signIn.button')}
          onPress={signIn}
          isBusy={isBusy}
          disabled={!isReady}
        />
      </View>
    </Screen>
  );
}
