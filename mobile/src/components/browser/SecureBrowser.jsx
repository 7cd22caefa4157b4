import { useEffect } from 'react';
import { View } from 'react-native';

import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { EmptyState } from '@/components/shared/EmptyState';
import { useBrowser } from '@/features/browser/hooks/useBrowser';
import { useScan } from '@/features/checks/hooks/useScan';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

import { BrowserFrame } from './BrowserFrame';
import { BrowserSheet } from './BrowserSheet';
import { PromptDialog } from './PromptDialog';
import { Receipt } from './Receipt';
import { RiskyWarning } from './RiskyWarning';
import { SignInChoice } from './SignInChoice';

const FULL_SCREEN_PROMPTS = { risky: RiskyWarning, signIn: SignInChoice };

/** Draws nothing. One for each "Check this page", since several can be unfinished at once. */
function CheckWatcher({ scanId, dispatch }) {
  const scan = useScan(scanId);
  useEffect(() => {
    if (scan) dispatch({ type: 'checked', scan });
  }, [scan, dispatch]);
  return null;
}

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
  const FullScreenPrompt = FULL_SCREEN_PROMPTS[prompt?.kind];
  const isBehind = Boolean(FullScreenPrompt) || sheet !== null;
  return (
    <>
      <View aria-hidden={isBehind} collapsable={false} style={tw('flex-1')}>
        {!ending && <BrowserFrame browser={browser} />}
        {ending === 'receipt' && (
          <Receipt
            warnings={browser.warnings}
            blocked={browser.blocked}
            wipe={browser.wipe}
            onRecover={() => browser.openSheet('recovery')}
          />
        )}
      </View>
      {sheet && <BrowserSheet browser={browser} />}
      {FullScreenPrompt && <FullScreenPrompt browser={browser} />}
      {prompt && !FullScreenPrompt && !question && <PromptDialog browser={browser} />}
      <ConfirmDialog question={question} />
      {browser.isAway && !ending && <PrivacyCover />}
      {browser.checkIds.map((id) => (
        <CheckWatcher key={id} scanId={id} dispatch={browser.dispatch} />
      ))}
    </>
  );
}
