import { useMemo } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import { webViewHandlers } from '@/features/browser/webview-events';
import { webViewProps } from '@/features/browser/webview-props';

export function PageView({ view, dispatch, ref }) {
  const viewId = view.id;
  const handlers = useMemo(
    () => webViewHandlers(Platform.OS, (event) => dispatch({ ...event, viewId })),
    [dispatch, viewId],
  );
  return <WebView ref={ref} {...webViewProps(view)} {...handlers} />;
}
