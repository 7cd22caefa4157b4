// Takes the place of react-native-webview's native component. The library's JavaScript is real.
import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';

import { AndroidView } from './android-view.js';
import { device } from './device.js';
import { IosView } from './ios-view.js';
import { NATIVE_VIEW_ID } from './layers.js';

const PlatformView = Platform.select({ android: AndroidView, ios: IosView });

const COMMANDS = ['goBack', 'goForward', 'reload', 'stopLoading', 'injectJavaScript'];

export const commands = {
  ...Object.fromEntries(
    COMMANDS.map((name) => [
      name,
      (handle, ...details) => handle.current.command(() => handle.current[name](...details)),
    ]),
  ),
  // Not queued, since a command ahead of it may be waiting for the page that waits for this.
  postMessage: (handle, answer) => handle.current.receiveAnswer(JSON.parse(answer)),
};

export default function RNCWebView({ ref, ...props }) {
  const view = useRef(null);
  const [firstProps] = useState(props);

  useLayoutEffect(() => {
    const created = new PlatformView(firstProps);
    view.current = created;
    device.views.push(created);
    return () => void created.destroy();
  }, [firstProps]);
  useLayoutEffect(() => view.current.update(props));
  useImperativeHandle(ref, () => view, []);

  return <View testID={NATIVE_VIEW_ID} style={props.style} pointerEvents={props.pointerEvents} />;
}
