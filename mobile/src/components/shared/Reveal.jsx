import Animated, { FadeInDown } from 'react-native-reanimated';

/** Fades a section in, later for a higher `order`. Reanimated skips it under reduced motion. */
export function Reveal({ order = 0, ...props }) {
  return <Animated.View entering={FadeInDown.duration(350).delay(order * 40)} {...props} />;
}
