import { readInput } from '@engine';
import { useRef, useState } from 'react';

import { startCheck } from '@/features/checks/checks.service';
import { useSystemBrowser } from '@/features/checks/hooks/useSystemBrowser';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useTranslate } from '@/i18n';
import { copyText } from '@/lib/clipboard';
import { goBack } from '@/lib/navigation';
import { showErrorToast } from '@/lib/toast';

import { leavingQuestion, secondLinkQuestion } from '../prompt-text';
import { useEndingGuard } from './useEndingGuard';
import { useAndroidBack, useIsAway } from './usePhoneEvents';
import { useVisit } from './useVisit';

// The button is disabled only once the scan has been stored and read back.
const DOUBLE_TAP_MS = 1000;

/** "Check this page": the only way that the address of a visited page leaves the visit. */
function usePageChecks({ url, evidence }) {
  const t = useTranslate();
  const [checkIds, setCheckIds] = useState([]);
  const lastTap = useRef({ url: null, at: 0 });

  async function checkPage() {
    if (lastTap.current.url === url && Date.now() - lastTap.current.at < DOUBLE_TAP_MS) return;
    lastTap.current = { url, at: Date.now() };
    const input = readInput(url, 'link');
    if (input.error) {
      showErrorToast(t(`browser.banner.${input.error === 'too-long' ? 'tooLong' : 'checkFailed'}`));
      return;
    }
    try {
      const id = await startCheck({ ...input, evidence }, 'browser');
      setCheckIds((ids) => [...ids, id]);
    } catch {
      showErrorToast(t('browser.banner.checkFailed'));
    }
  }

  return { checkIds, checkPage };
}

/** The secure browser's screen: the visit, and what the person can do around it. */
export function useBrowser(opening) {
  const t = useTranslate();
  const visit = useVisit(opening);
  const { ask, question } = useConfirmation();
  const openInSystemBrowser = useSystemBrowser(ask);
  const [sheet, setSheet] = useState(null);

  const closeSheet = () => setSheet(null);

  useAndroidBack(() => {
    if (sheet) closeSheet();
    else if (visit.ending) goBack();
    else visit.back();
  });
  useEndingGuard(visit.hasTyped && !visit.ending, () => ask(secondLinkQuestion(t)));

  /** Takes one of the policy's exits. Resolves to false if the person thought better of it. */
  async function leaveBy({ url, trust }) {
    closeSheet();
    if (trust === 'unproven' && !(await ask(leavingQuestion(t)))) return false;
    await openInSystemBrowser(url, trust === 'risky' ? 'risky' : 'unknown');
    return true;
  }

  return {
    ...visit,
    ...usePageChecks(visit),
    isAway: useIsAway(),
    question,
    sheet,
    openSheet: setSheet,
    closeSheet,
    leaveBy,
    copyAddress() {
      closeSheet();
      copyText(visit.exit.url);
    },
    async signInElsewhere() {
      if (await leaveBy(visit.prompt.exit)) visit.dispatch({ type: 'signInLeft' });
    },
  };
}
