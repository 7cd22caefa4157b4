import { useTranslate } from '@/i18n';
import { openInSystemBrowser } from '@/lib/system-browser';
import { showErrorToast } from '@/lib/toast';

/**
 * Gives `open(address, verdict)`, which warns first when the verdict is Risky or there is none.
 * `ask` comes from useConfirmation.
 */
export function useSystemBrowser(ask) {
  const t = useTranslate();

  function confirmLeaving(warning, tone) {
    return ask({
      icon: 'alert-triangle',
      tone,
      title: t(`leaving.${warning}Title`),
      body: t(`leaving.${warning}Body`),
      cancelLabel: t('leaving.stay'),
      confirmLabel: t('leaving.openAnyway'),
    });
  }

  return async function open(address, verdict) {
    if (verdict === 'risky' && !(await confirmLeaving('risky', 'danger'))) return;
    if (!verdict && !(await confirmLeaving('unchecked', 'warning'))) return;
    await openInSystemBrowser(address).catch(() => showErrorToast(t('leaving.noBrowser')));
  };
}
