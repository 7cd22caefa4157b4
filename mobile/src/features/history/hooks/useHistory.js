import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';

import { deletionQuestion } from '@/features/checks/scan-text';
import { queueDeletion } from '@/features/checks/scans.repository';
import { useUserId, wantSync } from '@/features/session/session.store';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useStoredData } from '@/hooks/useStoredData';
import { translate } from '@/i18n';
import { showToast, showToastWithAction } from '@/lib/toast';
import { toastIfUnsaved } from '@/lib/unsaved';

import { clearHistory, deleteUndoably } from '../deletions';
import { listHistory, PAGE_SIZE } from '../history.repository';
import { useHistoryLoad } from './useHistoryLoad';

const EVERYTHING = { filters: {}, search: '', pages: 1 };
const UNDO_SHOWN_MS = 6000;
const TOAST_FADES_MS = 1000;

const remove = toastIfUnsaved(async (scan) => {
  await queueDeletion(scan);
  showToast(translate('history.removed'));
});

const swipeAway = toastIfUnsaved(async (scan) => {
  const undo = await deleteUndoably(scan, UNDO_SHOWN_MS + TOAST_FADES_MS);
  showToastWithAction(translate('history.removed'), {
    label: translate('history.undo'),
    onPress: toastIfUnsaved(undo),
    forMs: UNDO_SHOWN_MS,
  });
});

/** `scans` is undefined until they are first read. */
export function useHistory() {
  const userId = useUserId() ?? null;
  const { ask, question } = useConfirmation();
  const [view, setView] = useState(EVERYTHING);
  useFocusEffect(wantSync);

  const read = useCallback(async () => {
    const isNarrowed = Boolean(view.search.trim()) || Object.values(view.filters).some(Boolean);
    return { ...(await listHistory(userId, view)), isNarrowed };
  }, [userId, view]);
  const { scans, hasMore, isNarrowed } = useStoredData(read, { isActive: useIsFocused() }) ?? {};

  const narrow = (changes) => setView({ ...view, ...changes, pages: 1 });

  const askToRemove = useCallback(
    async (scan) => {
      const isConfirmed = await ask(deletionQuestion(translate));
      if (isConfirmed) await remove(scan);
    },
    [ask],
  );

  async function askToClear() {
    const isConfirmed = await ask({
      icon: 'trash-2',
      title: translate('history.clearTitle'),
      body: translate('history.clearBody'),
      confirmLabel: translate('history.clear'),
    });
    if (!isConfirmed) return;
    await clearHistory(userId);
    wantSync();
    setView(EVERYTHING);
  }

  return {
    scans,
    load: useHistoryLoad(),
    hasControls: isNarrowed || scans?.length > 0,
    isNarrowed,
    filters: view.filters,
    search: view.search,
    question,
    setSearch: (search) => narrow({ search }),
    setFilter: (name, value) => narrow({ filters: { ...view.filters, [name]: value } }),
    showEverything: () => setView(EVERYTHING),
    showMore() {
      // The list may ask again before the page that it asked for has come.
      if (hasMore && scans.length === view.pages * PAGE_SIZE) {
        setView({ ...view, pages: view.pages + 1 });
      }
    },
    swipeAway,
    askToRemove,
    askToClear: toastIfUnsaved(askToClear),
  };
}
