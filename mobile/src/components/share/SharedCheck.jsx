import { errorText } from '@engine';
import { View } from 'react-native';

import { Checking } from '@/components/intercept/Checking';
import { RecoveryOffer } from '@/components/recovery/Recovery';
import { NoVerdictCard } from '@/components/result/NoVerdictCard';
import { VerdictCard } from '@/components/result/VerdictCard';
import { Warning } from '@/components/result/Warning';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { mayHaveCheated } from '@/features/checks/scan-text';
import { useLanguage } from '@/features/preferences/preferences.store';
import { useSharedCheck } from '@/features/share/hooks/useSharedCheck';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

function SharedOutcome({ input, scan, mustSignIn, recoveryActions }) {
  const t = useTranslate();
  const language = useLanguage();
  if (input?.warning) return <Warning {...input} recoveryActions={recoveryActions} />;
  if (input?.error) {
    const message = errorText(input.error, language);
    return <EmptyState icon="link" title={t('share.notCheckedTitle')} message={message} />;
  }
  if (mustSignIn) {
    return (
      <EmptyState icon="log-in" title={t('share.signInTitle')} message={t('share.signInBody')} />
    );
  }
  if (scan?.verdict) return <VerdictCard scan={scan} />;
  if (scan?.obstacle) return <NoVerdictCard scan={scan} waitingKey="share.offline" />;
  return <Checking target={input?.target} />;
}

/** `Frame` is the platform's sheet, which keeps its `footer` in view. */
export function SharedCheck({ text, host, Frame }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const { retry, openInApp, ...outcome } = useSharedCheck(text, host);
  const { scan, mustSignIn } = outcome;
  const canRetry = scan?.status === 'failed';

  const footer = (
    <View style={tw('flex-row gap-2')}>
      <Button
        kind={mustSignIn ? 'neutral' : 'outline'}
        label={t('share.openInApp')}
        onPress={openInApp}
        style={tw('flex-1 px-2')}
      />
      <Button
        kind={mustSignIn || canRetry ? 'outline' : 'neutral'}
        label={t('share.done')}
        onPress={host.close}
        style={tw('flex-1 px-2')}
      />
    </View>
  );
  return (
    <Frame onClose={host.close} footer={footer}>
      <AppText variant="tag" color="muted" language="en" style={tw('text-center')}>
        Url Safety Checker
      </AppText>
      <SharedOutcome {...outcome} recoveryActions={host.recoveryActions} />
      {canRetry && (
        <Button kind="neutral" icon="refresh-cw" label={t('result.retry')} onPress={retry} />
      )}
      {scan && mayHaveCheated(scan) && <RecoveryOffer actions={host.recoveryActions} />}
    </Frame>
  );
}
