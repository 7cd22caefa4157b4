import { useFocusEffect } from 'expo-router';
import { useState } from 'react';

import { countScansOlderThan, deleteScansOlderThan } from '@/features/history/retention';
import { useSession, wantSync } from '@/features/session/session.store';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useTranslate } from '@/i18n';
import { formatCount } from '@/i18n/numbers';
import { toastIfUnsaved } from '@/lib/unsaved';

import { changeSettings } from '../account-settings';
import { deleteAccount, signOut } from '../leave-account';

/** The keys of a title and a body, for each reason why the account may still be there. */
const DELETION_PROBLEMS = {
  unreachable: ['settings.deleteAccount.notDone', 'signIn.problems.unreachable'],
  refused: ['settings.deleteAccount.notDone', 'settings.deleteAccount.refused'],
  unsure: ['settings.deleteAccount.unsure', 'settings.deleteAccount.unsureBody'],
};

/** `user` is null for a moment after signing out. */
export function useSettings() {
  const t = useTranslate();
  const user = useSession((session) => session.user);
  const { ask, question } = useConfirmation();
  const [isDeleting, setIsDeleting] = useState(false);
  useFocusEffect(wantSync);

  const confirm = (topic, icon, { tone, title = 'question', ...values } = {}) =>
    ask({
      icon,
      tone,
      title: t(`settings.${topic}.${title}`, values),
      body: t(`settings.${topic}.effect`, values),
      confirmLabel: t(`settings.${topic}.confirm`),
    });

  async function chooseRetention(days) {
    const isShorter = days !== null && days < (user.retentionDays ?? Infinity);
    const count = isShorter ? await countScansOlderThan(user.id, days) : 0;
    if (count !== 0) {
      const values = count ? { count, number: formatCount(count) } : { title: 'uncounted' };
      if (!(await confirm('retention', 'trash-2', { days, ...values }))) return;
    }
    await changeSettings(user.id, { retentionDays: days });
    if (count !== 0) await deleteScansOlderThan(user.id, days);
  }

  async function askToSignOut() {
    if (await confirm('signOut', 'log-out', { tone: 'neutral' })) await signOut();
  }

  async function askToDeleteAccount() {
    let isWanted = await confirm('deleteAccount', 'user-x');
    while (isWanted) {
      setIsDeleting(true);
      const problem = await deleteAccount().finally(() => setIsDeleting(false));
      if (!problem) return;
      const [title, body] = DELETION_PROBLEMS[problem];
      isWanted = await ask({
        icon: 'cloud-off',
        tone: 'warning',
        title: t(title),
        body: t(body),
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
