import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

function show(tone, message, visibilityTime) {
  Toast.show({ type: 'note', text1: message, props: { tone }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export const showToast = (message, tone = 'info') => show(tone, message, 3000);
export const showErrorToast = (message) => show('danger', message, 4000);
