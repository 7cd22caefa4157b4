import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, ActivityIndicator, Platform, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

import { FailurePage } from './FailurePage';
import { PageView } from './PageView';

const LONGEST_COVER_MS = 4000;

/** iOS can draw a page of its own, such as Apple's scam warning, without a word to the app. */
function useCommitDeadline({ isAwaitingCommit, view, dispatch }) {
  const viewId = view?.id;
  useEffect(() => {
    if (Platform.OS !== 'ios' || !isAwaitingCommit) return undefined;
    const timer = setTimeout(() => dispatch({ type: 'commitOverdue', viewId }), LONGEST_COVER_MS);
    return () => clearTimeout(timer);
  }, [isAwaitingCommit, viewId, dispatch]);
}

/** A screen reader's taps reach the page without a touch, so there each new page counts as one. */
function useTouches({ url, view, dispatch }) {
  const touched = () => dispatch({ type: 'touched', viewId: view?.id });
  const touchedNow = useEffectEvent(touched);
  useEffect(() => {
    if (!url || Platform.OS === 'web') return;
    AccessibilityInfo.isScreenReaderEnabled().then((isOn) => isOn && touchedNow());
  }, [url]);
  return touched;
}

function Cover() {
  const { tw, colors } = useTheme();
  const t = useTranslate();
  return (
    <View
      testID="browser-cover"
      style={tw('absolute inset-0 items-center justify-center gap-3 bg-page')}
    >
      <ActivityIndicator aria-hidden color={colors.muted} />
      <AppText color="muted">{t('browser.loading')}</AppText>
    </View>
  );
}

/** The page, and whatever stands in front of it until its address has been screened. */
export function PageArea({ browser }) {
  const { tw } = useTheme();
  const { view, isShowing, failure, dispatch, attachView } = browser;
  const touched = useTouches(browser);
  useCommitDeadline(browser);
  const page = view && <PageView key={view.id} ref={attachView} view={view} dispatch={dispatch} />;
  // A screen reader could fill in the forms of a look-only page, so that is hidden from it too.
  return (
    <View style={tw('flex-1 overflow-hidden')}>
      <View
        aria-hidden={!isShowing || view.isLookOnly}
        collapsable={false}
        onTouchStart={touched}
        style={tw('flex-1')}
      >
        {page}
      </View>
      {!isShowing && !failure && <Cover />}
      {failure && (
        <FailurePage
          failure={failure}
          onRetry={browser.reload}
          onBack={browser.back}
          onLeave={browser.leaveBy}
        />
      )}
    </View>
  );
}
