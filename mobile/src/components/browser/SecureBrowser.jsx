import { View } from 'react-native';

import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { EmptyState } from '@/components/shared/EmptyState';
import { useBrowser } from '@/features/browser/hooks/useBrowser';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

import { BrowserFrame } from './BrowserFrame';
import { BrowserSheet } from './BrowserSheet';
import { CheckWatcher } from './CheckWatcher';
import { PromptDialog } from './PromptDialog';
import { Receipt } from './Receipt';
import { RiskyWarning } from './RiskyWarning';

function PrivacyCover() {
  const { tw } = useTheme();
  const t = useTranslate();
  return (
    <View testID="browser-privacy-cover" style={tw('absolute inset-0 justify-center bg-page')}>
      <EmptyState icon="eye-off" message={t('browser.hidden')} />
    </View>
  );
}

/** One visit. Unmounting it ends the visit and wipes what the pages stored. */
export function SecureBrowser({ opening }) {
  const { tw } = useTheme();
  const browser = useBrowser(opening);
  const { ending, prompt, question, sheet } = browser;
  const isWarning = prompt?.kind === 'risky';
  return (
    <>
      <View aria-hidden={isWarning || sheet !== null} collapsable={false} style={tw('flex-1')}>
        {!ending && <BrowserFrame browser={browser} />}
        {ending === 'receipt' && (
          <Receipt
            blocked={browser.blocked}
            wipe={browser.wipe}
            onRecover={() => browser.openSheet('recovery')}
          />
        )}
      </View>
      {sheet && <BrowserSheet browser={browser} />}
      {isWarning && <RiskyWarning browser={browser} />}
      {prompt && !isWarning && !question && <PromptDialog browser={browser} />}
      <ConfirmDialog question={question} />
      {browser.isAway && !ending && <PrivacyCover />}
      {browser.checkIds.map((id) => (
        <CheckWatcher key={id} scanId={id} dispatch={browser.dispatch} />
      ))}
    </>
  );
}
