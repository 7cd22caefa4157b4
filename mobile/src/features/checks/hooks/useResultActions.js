import { router } from 'expo-router';
import { Share } from 'react-native';

import { useLanguage } from '@/features/preferences/preferences.store';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useTranslate } from '@/i18n';
import { copyText } from '@/lib/clipboard';
import { browserRoute, goBack, resultRoute } from '@/lib/navigation';
import { toastIfUnsaved } from '@/lib/unsaved';

import { recheckScan, retryScan, startCheck } from '../checks.service';
import {
  addressToCopy,
  addressToOpen,
  cautionOf,
  deletionQuestion,
  verdictMessage,
} from '../scan-text';
import { queueDeletion } from '../scans.repository';
import { useLeaveOnce } from './useLeaveOnce';
import { useSystemBrowser } from './useSystemBrowser';

export function useResultActions(scan, { isInSheet }) {
  const t = useTranslate();
  const language = useLanguage();
  const { ask, question } = useConfirmation();
  const openInSystemBrowser = useSystemBrowser(ask);
  const leave = useLeaveOnce();
  // On iOS whatever is pushed onto a sheet becomes a sheet too, which a swipe would close.
  const goTo = isInSheet ? router.replace : router.push;

  async function share() {
    const message = verdictMessage(scan, t, language);
    // Desktop browsers have no share sheet.
    await Share.share({ message }).catch(
      (error) => error.name === 'AbortError' || copyText(message),
    );
  }

  async function remove() {
    const isConfirmed = await ask(deletionQuestion(t));
    if (!isConfirmed) return;
    await queueDeletion(scan);
    goBack();
  }

  return {
    question,
    share,
    goBack,
    openSecure: () => leave(() => goTo(browserRoute(scan.id))),
    openSystem: () => openInSystemBrowser(addressToOpen(scan), cautionOf(scan)),
    copy: () => copyText(addressToCopy(scan)),
    retry: toastIfUnsaved(() => retryScan(scan)),
    recheck: () => leave(async () => router.replace(resultRoute(await recheckScan(scan)))),
    checkOther: (link) => leave(async () => goTo(resultRoute(await startCheck(link, 'manual')))),
    checkLinks: () => router.dismissTo({ pathname: '/check', params: { kind: 'link' } }),
    remove: toastIfUnsaved(remove),
  };
}
