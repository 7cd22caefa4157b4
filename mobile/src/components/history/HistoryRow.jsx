import { readableAddress } from '@engine';
import { router } from 'expo-router';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/shared/Icon';
import { ScanRow } from '@/components/shared/ScanRow';
import { Touchable } from '@/components/shared/Touchable';
import { useTranslate } from '@/i18n';
import { resultRoute } from '@/lib/navigation';
import { useTheme } from '@/theme/useTheme';

// A swipe deletes without asking, so the finger must travel this far. Speed counts for nothing.
const SWIPE_DISTANCE = 140;
const SLACK = 12;

function Row({ scan, onSwipeAway, onAskToRemove }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const offset = useSharedValue(0);
  // With a mouse, the end of a drag is also a click.
  const [isSwiping, setIsSwiping] = useState(false);
  const unlessSwiping = (action) => () => isSwiping || action();

  async function letGo(isFarEnough) {
    setTimeout(() => setIsSwiping(false));
    if (isFarEnough) await onSwipeAway(scan);
    // If the deletion could not be saved, the row is still here.
    offset.set(withTiming(0));
  }

  const swipe = Gesture.Pan()
    .withTestId(`swipe-${scan.id}`)
    .activeOffsetX(-SLACK)
    .failOffsetY([-SLACK, SLACK])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, isComplete) =>
      scheduleOnRN(letGo, isComplete && translationX < -SWIPE_DISTANCE),
    );
  const slid = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const uncovered = useAnimatedStyle(() => ({
    opacity: Math.min(1, -offset.get() / SWIPE_DISTANCE),
  }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={tw('overflow-hidden rounded-card')}>
        <Animated.View
          style={[
            tw('absolute inset-0 items-end justify-center rounded-card bg-alarm px-6'),
            uncovered,
          ]}
        >
          <Icon name="trash-2" size={22} color="white" />
        </Animated.View>
        <Animated.View style={[tw('rounded-card bg-card'), slid]}>
          <ScanRow
            scan={scan}
            trailing={<View style={tw('w-6')} />}
            onPress={unlessSwiping(() => router.push(resultRoute(scan.id)))}
          />
          <Touchable
            aria-label={t('history.remove', { address: readableAddress(scan.normalizedTarget) })}
            onPress={unlessSwiping(() => onAskToRemove(scan))}
            style={tw('absolute inset-y-0 right-0 w-12 items-center justify-center')}
          >
            <Icon name="trash-2" size={18} color="muted" />
          </Touchable>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** The bin does the swipe's work for screen readers and keyboards. */
export const HistoryRow = memo(Row);
