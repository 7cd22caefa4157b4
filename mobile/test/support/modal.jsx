// React Native's own stand-in never dismisses. On iOS a Modal takes a moment to go, and says when
// it has gone only if it was hidden, not unmounted.
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

const Host = 'Modal';

/** The Modals that are open, or still closing. */
export const presented = new Set();

export default function Modal({ visible = true, onDismiss, ...props }) {
  const reportGone = useEffectEvent(() => Platform.OS === 'ios' && onDismiss?.());
  useEffect(() => {
    if (!visible) {
      presented.clear();
      return void reportGone();
    }
    const modal = {};
    presented.add(modal);
    return () => void setImmediate(() => presented.delete(modal));
  }, [visible]);
  return visible ? <Host visible {...props} /> : null;
}
