import { errorText, hasWebScheme } from '@engine';

import { Warning } from '@/components/result/Warning';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { DetailHeader } from '@/components/shared/DetailHeader';
import { Fact } from '@/components/shared/Fact';
import { Notice } from '@/components/shared/Notice';
import { Screen } from '@/components/shared/Screen';
import { RECOVERY_ACTIONS } from '@/features/checks/recovery';
import { useLanguage } from '@/features/preferences/preferences.store';
import { useTranslate } from '@/i18n';
import { copyText } from '@/lib/clipboard';
import { goBack } from '@/lib/navigation';

function Explanation({ found: { text, error, code } }) {
  const t = useTranslate();
  const language = useLanguage();
  if (code?.kind === 'identity') return <Notice icon="user">{t('scanner.identity')}</Notice>;
  if (code?.kind === 'wifi') {
    return (
      <>
        <Notice icon="wifi">{t('scanner.wifi')}</Notice>
        <Fact label={t('scanner.network')} value={code.network} />
      </>
    );
  }
  return (
    <>
      {error !== 'no-link' && <Notice>{errorText(error, language)}</Notice>}
      <Fact label={t('scanner.contents')} value={text} numberOfLines={8} />
    </>
  );
}

/** Such a code is explained on the phone, and never stored, sent or given a badge. */
export function CodeWithoutLink({ found, onScanAgain }) {
  const t = useTranslate();
  return (
    <Screen header={<DetailHeader title={t('scanner.title')} onBack={goBack} />}>
      {!hasWebScheme(found.text) && (
        <AppText role="heading" variant="heading" aria-live="polite">
          {t('scanner.noLink')}
        </AppText>
      )}
      {found.warning ? (
        <Warning {...found} recoveryActions={RECOVERY_ACTIONS} />
      ) : (
        <Card>
          <Explanation found={found} />
        </Card>
      )}
      <Button kind="neutral" icon="maximize" label={t('scanner.scanAgain')} onPress={onScanAgain} />
      <Button
        kind="outline"
        icon="copy"
        label={t('scanner.copyText')}
        onPress={() => copyText(found.text)}
      />
    </Screen>
  );
}
