import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { useSharedCheck } from '@/features/share/hooks/useSharedCheck';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

import { SharedOutcome } from './SharedOutcome';

export function SharedCheck({ text, host }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const { input, isSignedIn, scan, retry, openInApp } = useSharedCheck(text, host);
  const mustSignIn = !isSignedIn && !input.error;
  const canRetry = scan?.status === 'failed';
  const half = tw('min-w-[45%] max-w-full grow');

  return (
    <>
      <AppText variant="tag" color="muted" language="en" style={tw('text-center')}>
        Url Safety Checker
      </AppText>
      <SharedOutcome input={input} scan={scan} mustSignIn={mustSignIn} />
      {canRetry && (
        <Button kind="neutral" icon="refresh-cw" label={t('result.retry')} onPress={retry} />
      )}
      <View style={tw('flex-row flex-wrap gap-2')}>
        <Button
          kind={mustSignIn ? 'neutral' : 'outline'}
          label={t('share.openInApp')}
          onPress={openInApp}
          style={half}
        />
        <Button
          kind={mustSignIn || canRetry ? 'outline' : 'neutral'}
          label={t('share.done')}
          onPress={host.close}
          style={half}
        />
      </View>
    </>
  );
}
