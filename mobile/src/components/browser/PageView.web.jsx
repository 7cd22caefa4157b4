import { useEffect, useImperativeHandle, useRef, useState } from 'react';

import { useTranslate } from '@/i18n';

const FILL = { flex: 1, width: '100%', border: 0, backgroundColor: 'white' };
const nothing = () => {};

/** A frame must take touches to scroll, so a look-only one is denied the keyboard instead. */
function useNoKeyboard(isLookOnly) {
  useEffect(() => {
    if (!isLookOnly) return undefined;
    const takeBack = () =>
      setTimeout(
        () => document.activeElement.localName === 'iframe' && document.activeElement.blur(),
      );
    window.addEventListener('blur', takeBack);
    return () => window.removeEventListener('blur', takeBack);
  }, [isLookOnly]);
}

function Frame({ view: { id: viewId, url, isLookOnly }, dispatch, reload }) {
  const t = useTranslate();
  const hasLoaded = useRef(false);
  useNoKeyboard(isLookOnly);

  useEffect(() => {
    dispatch({ type: 'committed', viewId, url });
  }, [dispatch, viewId, url]);

  function handleLoad() {
    if (hasLoaded.current && isLookOnly) reload();
    else if (hasLoaded.current) dispatch({ type: 'lostTrack', viewId });
    hasLoaded.current = true;
    dispatch({ type: 'progressed', viewId, progress: 1, isLoading: false });
  }

  // Without allow-same-origin the page has an opaque origin: no cookies, storage or permissions.
  return (
    <iframe
      title={t('browser.web.frame')}
      src={url}
      sandbox={isLookOnly ? '' : 'allow-scripts allow-forms'}
      // eslint-disable-next-line react/no-unknown-property -- it keeps cookies out of the request too
      credentialless=""
      referrerPolicy="no-referrer"
      onLoad={handleLoad}
      style={FILL}
    />
  );
}

/** The web build's page: a sandboxed frame, which tells nothing of what happens inside it. */
export function PageView({ view, dispatch, ref }) {
  const [reloads, setReloads] = useState(0);
  const reload = () => setReloads((count) => count + 1);
  useImperativeHandle(ref, () => ({
    reload,
    stopLoading: nothing,
    injectJavaScript: nothing,
  }));
  return <Frame key={`${view.loads} ${reloads}`} view={view} dispatch={dispatch} reload={reload} />;
}
