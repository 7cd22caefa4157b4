import { Redirect } from 'expo-router';

import { Checking } from '@/components/intercept/Checking';
import { UncheckedChoice } from '@/components/intercept/UncheckedChoice';
import { ScanResult } from '@/components/result/ScanResult';
import { BottomSheet } from '@/components/shared/BottomSheet';
import { Button } from '@/components/shared/Button';
import { DetailHeader } from '@/components/shared/DetailHeader';
import { Screen } from '@/components/shared/Screen';
import { useInterceptor } from '@/features/incoming/hooks/useInterceptor';
import { useTranslate } from '@/i18n';
import { goBack } from '@/lib/navigation';

export default function InterceptScreen() {
  const t = useTranslate();
  const { stage, ...interception } = useInterceptor();

  if (stage === 'gone') return <Redirect href="/check" />;
  if (stage === 'judged') {
    return (
      <Screen header={<DetailHeader title={t('result.title')} onBack={goBack} />}>
        <ScanResult scan={interception.scan} isInSheet />
      </Screen>
    );
  }
  const isUnchecked = stage === 'unchecked';
  const cancel = (
    <Button
      kind={isUnchecked ? 'neutral' : 'outline'}
      label={t('common.cancel')}
      onPress={goBack}
    />
  );
  return (
    <BottomSheet onClose={goBack} footer={cancel}>
      {isUnchecked ? (
        <UncheckedChoice {...interception} />
      ) : (
        <Checking target={interception.scan?.normalizedTarget} />
      )}
    </BottomSheet>
  );
}
