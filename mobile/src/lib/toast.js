import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

function show(tone, message, visibilityTime, action) {
  // A button belongs under the thumb, and not over the screen's own at the top.
  const position = action ? 'bottom' : 'top';
  Toast.show({ type: 'note', text1: message, props: { tone, action }, position, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export const showToast = (message, tone = 'info') => show(tone, message, 3000);
export const showErrorToast = (message) => show('danger', message, 4000);

/** A toast with one button, which also closes it. */
export function showToastWithAction(message, { label, onPress, forMs }) {
  function press() {
    Toast.hide();
    onPress();
  }
  show('info', message, forMs, { label, onPress: press });
}
