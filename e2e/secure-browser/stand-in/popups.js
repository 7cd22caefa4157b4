import { isWebAddress } from './navigations.js';

/** Holds the request of each window that a tab opens until its view has decided. */
export async function watchPopups(tab) {
  // Only a session with the whole browser is in time for a new window's first request.
  const browser = await global.chromium.newBrowserCDPSession();
  const answer = (method, parameters) => browser.send(method, parameters).catch(() => {});
  let wasTapped = false;

  tab.on('Page.windowOpen', ({ url, userGesture }) => {
    wasTapped = userGesture;
    if (!isWebAddress(url) && url !== 'about:blank') {
      tab.view.mayOpenWindow({ url, method: 'GET', wasTapped });
    }
  });

  browser.on('Fetch.requestPaused', async ({ requestId, frameId, request }) => {
    const target = await answer('Target.getTargetInfo', { targetId: frameId });
    if (target?.targetInfo.openerId !== tab.mainFrameId) {
      return answer('Fetch.continueRequest', { requestId });
    }
    return tab.inOrder(() =>
      tab.view.mayOpenWindow({ ...request, wasTapped })
        ? answer('Fetch.continueRequest', { requestId })
        : answer('Target.closeTarget', { targetId: frameId }),
    );
  });

  await browser.send('Fetch.enable', { patterns: [{ resourceType: 'Document' }] });
  return () => browser.detach();
}
