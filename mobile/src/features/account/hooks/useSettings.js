import { useState } from 'react';

import { deleteAccount, signOut } from '@/features/account/leave-account';
import { countScansOlderThan, deleteScansOlderThan } from '@/features/history/retention';
import { useSyncOnFocus } from '@/features/session/hooks/useSyncOnFocus';
import { useSession } from '@/features/session/session.store';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useTranslate } from '@/i18n';
import { formatCount } from '@/i18n/numbers';
import { ApiError } from '@/lib/api-client';
import { showToast } from '@/lib/toast';
import { toastIfUnsaved } from '@/lib/unsaved';

import { changeSettings } from '@/features/account/account-settings';

/** `user` is null for a moment after signing out. */
export function useSettings() {
  const t = useTranslate();
  const user = useSession((session) => session.user);
  const { ask, question } = useConfirmation();
  const [isDeleting, setIsDeleting] = useState(false);
  useSyncOnFocus();

  const confirm = (topic, icon, { tone, ...values } = {}) =>
    ask({
      icon,
      tone,
      title: t(`settings.${topic}.question`, values),
      body: t(`settings.${topic}.effect`, values),
      confirmLabel: t(`settings.${topic}.confirm`),
    });

  async function chooseRetention(days) {
    if (days !== null && days < (user.retentionDays ?? Infinity)) {
      const count = await countScansOlderThan(user.id, days);
      const values = { count, number: formatCount(count), days };
      if (count > 0 && !(await confirm('retention', 'trash-2', values))) return;
      await deleteScansOlderThan(user.id, days);
    }
    await changeSettings(user.id, { retentionDays: days });
  }

  async function askToSignOut() {
    if (await confirm('signOut', 'log-out', { tone: 'neutral' })) await signOut();
  }

  /** Null once the account is gone, or else why it is not. */
  async function tryToDeleteAccount() {
    setIsDeleting(true);
    try {
      await deleteAccount();
      showToast(t('settings.deleteAccount.done'));
      return null;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const isRefused = error.kind === 'refused';
      return t(isRefused ? 'settings.deleteAccount.refused' : 'signIn.problems.unreachable');
    } finally {
      setIsDeleting(false);
    }
  }

  async function askToDeleteAccount() {
    let isWanted = await confirm('deleteAccount', 'user-x');
    while (isWanted) {
      const problem = await tryToDeleteAccount();
      if (!problem) return;
      isWanted = await ask({
        icon: 'cloud-off',
        tone: 'warning',
        title: t('settings.deleteAccount.notDone'),
        body: problem,
        cancelLabel: t('common.close'),
        confirmLabel: t('result.retry'),
      });
    }
  }

  return {
    user,
    question,
    isDeleting,
    change: toastIfUnsaved((changes) => changeSettings(user.id, changes)),
    chooseRetention: toastIfUnsaved(chooseRetention),
    signOut: toastIfUnsaved(askToSignOut),
    deleteAccount: toastIfUnsaved(askToDeleteAccount),
  };
}
