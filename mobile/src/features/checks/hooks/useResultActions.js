import { router } from 'expo-router';
import { Share } from 'react-native';

import { useLanguage } from '@/features/preferences/preferences.store';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useTranslate } from '@/i18n';
import { copyText } from '@/lib/clipboard';
import { browserRoute, goBack, resultRoute } from '@/lib/navigation';
import { toastIfUnsaved } from '@/lib/unsaved';

import { recheckScan, retryScan } from '../checks.service';
import { addressToCopy, addressToOpen, deletionQuestion, verdictMessage } from '../scan-text';
import { queueDeletion } from '../scans.repository';
import { useSystemBrowser } from './useSystemBrowser';

export function useResultActions(scan) {
  const t = useTranslate();
  const language = useLanguage();
  const { ask, question } = useConfirmation();
  const openInSystemBrowser = useSystemBrowser(ask);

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
    openSecure: () => router.push(browserRoute(scan.id)),
    openSystem: () => openInSystemBrowser(addressToOpen(scan), scan.verdict),
    copy: () => copyText(addressToCopy(scan)),
    retry: toastIfUnsaved(() => retryScan(scan)),
    recheck: toastIfUnsaved(async () => router.replace(resultRoute(await recheckScan(scan)))),
    remove: toastIfUnsaved(remove),
  };
}
