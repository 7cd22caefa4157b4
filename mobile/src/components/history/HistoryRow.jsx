import { router } from 'expo-router';
import { memo, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/shared/Icon';
import { ScanRow } from '@/components/shared/ScanRow';
import { Touchable } from '@/components/shared/Touchable';
import { useTranslate } from '@/i18n';
import { resultRoute } from '@/lib/navigation';
import { useTheme } from '@/theme/useTheme';

// A swipe deletes without asking, so it must be a long one.
const SWIPE_DISTANCE = 140;

function Row({ scan, onSwipeAway, onAskToRemove }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const swipeable = useRef(null);
  // With a mouse, the end of a drag is also a click, which can come just after the row closes.
  const [isSwiping, setIsSwiping] = useState(false);
  const unlessSwiping = (action) => () => isSwiping || action();

  async function swipeAway() {
    await onSwipeAway(scan);
    // If the deletion could not be saved, the row is still here.
    swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={SWIPE_DISTANCE}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setTimeout(() => setIsSwiping(false))}
      onSwipeableOpen={swipeAway}
      containerStyle={tw('rounded-card')}
      renderRightActions={() => (
        <View style={tw('flex-1 items-end justify-center rounded-card bg-alarm px-6')}>
          <Icon name="trash-2" size={22} color="white" />
        </View>
      )}
    >
      <ScanRow
        scan={scan}
        trailing={<View style={tw('w-6')} />}
        onPress={unlessSwiping(() => router.push(resultRoute(scan.id)))}
      />
      <Touchable
        aria-label={t('history.remove', { address: scan.normalizedTarget })}
        onPress={unlessSwiping(() => onAskToRemove(scan))}
        style={tw('absolute inset-y-0 right-0 w-12 items-center justify-center')}
      >
        <Icon name="trash-2" size={18} color="muted" />
      </Touchable>
    </Swipeable>
  );
}

/** The bin does the swipe's work for screen readers and keyboards. */
export const HistoryRow = memo(Row);
