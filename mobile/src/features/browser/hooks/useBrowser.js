import { readInput } from '@engine';
import { useState } from 'react';

import { startCheck } from '@/features/checks/checks.service';
import { useSystemBrowser } from '@/features/checks/hooks/useSystemBrowser';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useTranslate } from '@/i18n';
import { copyText } from '@/lib/clipboard';
import { goBack } from '@/lib/navigation';
import { showErrorToast } from '@/lib/toast';

import { useAndroidBack, useIsAway } from './usePhoneEvents';
import { useVisit } from './useVisit';

/** The secure browser's screen: the visit, and what the person can do around it. */
export function useBrowser(opening) {
  const t = useTranslate();
  const visit = useVisit(opening);
  const { ask, question } = useConfirmation();
  const openInSystemBrowser = useSystemBrowser(ask);
  const [sheet, setSheet] = useState(null);
  const [checkIds, setCheckIds] = useState([]);

  const closeSheet = () => setSheet(null);

  useAndroidBack(() => {
    if (sheet) closeSheet();
    else if (visit.ending) goBack();
    else visit.back();
  });

  /** The only way that the address of a visited page leaves the visit. */
  async function checkPage() {
    const input = readInput(visit.url, 'link');
    if (input.error) {
      showErrorToast(t(`browser.banner.${input.error === 'too-long' ? 'tooLong' : 'checkFailed'}`));
      return;
    }
    try {
      const id = await startCheck(input, 'browser');
      setCheckIds((ids) => [...ids, id]);
    } catch {
      showErrorToast(t('browser.banner.checkFailed'));
    }
  }

  return {
    ...visit,
    isAway: useIsAway(),
    question,
    sheet,
    openSheet: setSheet,
    closeSheet,
    checkIds,
    checkPage,
    copyAddress() {
      closeSheet();
      copyText(visit.url);
    },
    leaveForSystemBrowser() {
      closeSheet();
      openInSystemBrowser(visit.url, visit.verdict);
    },
  };
}
