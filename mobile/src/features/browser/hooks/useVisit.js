import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { translate } from '@/i18n';
import { goBack } from '@/lib/navigation';
import { showErrorToast, showToast } from '@/lib/toast';

import { createVisit } from '../visit.store';

function announceWipe(outcome) {
  if (outcome === 'failed') showErrorToast(translate('browser.receipt.failed'));
  else if (outcome) showToast(translate(`browser.receipt.${outcome}`));
}

/** Runs one visit from its first wipe to its last, however the screen is left. */
export function useVisit({ url, scan }) {
  const [visit] = useState(createVisit);
  const shown = useStore(visit.store);
  const [wipe, setWipe] = useState('wiping');
  const isWipeTold = useRef(false);
  const { ending } = shown;

  useEffect(() => visit.follow(url, scan), [visit, url, scan]);

  useEffect(() => {
    visit.start();
    return () => {
      if (!isWipeTold.current) visit.finish().then(announceWipe);
    };
  }, [visit]);

  useEffect(() => {
    if (!ending) return undefined;
    let isReceiptUp = ending === 'receipt';
    isWipeTold.current = true;
    visit.finish().then((outcome) => (isReceiptUp ? setWipe(outcome) : announceWipe(outcome)));
    if (ending === 'quiet') goBack();
    return () => {
      isReceiptUp = false;
    };
  }, [visit, ending]);

  const send = (type) => () => visit.dispatch({ type });
  // Until the first wipe succeeds there is no policy to ask.
  const sendOr = (type, beforeStart) => () =>
    visit.hasStarted() ? visit.dispatch({ type }) : beforeStart();

  return {
    ...shown,
    wipe,
    dispatch: visit.dispatch,
    attachView: visit.attachView,
    close: sendOr('closed', goBack),
    back: sendOr('wentBack', goBack),
    reload: sendOr('reloaded', visit.start),
    forward: send('wentForward'),
    stop: send('stopped'),
    accept: (shown, text) => visit.dispatch({ type: 'accepted', shown, text }),
    decline: send('declined'),
    goToRealSite: send('realSiteChosen'),
    askToUnlock: send('unlockAsked'),
    dismissNotices: send('noticesDismissed'),
    reviewNotice: send('noticeReviewed'),
  };
}
