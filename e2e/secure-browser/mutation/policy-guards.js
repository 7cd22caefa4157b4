// What the browser lets a page do. guards.js says what a row is.
const FEATURE = 'src/features/browser';
const SCREEN = 'src/components/browser';

// prettier-ignore
export const POLICY_GUARDS = {
  [`${FEATURE}/webview-props.js`]: [
    ['incognito', 'incognito: true,', '', 'ios isolation: has none in the next'],
    ['thirdPartyCookiesEnabled', 'thirdPartyCookiesEnabled: false,', '', 'android isolation: a frame cannot follow'],
    ['originWhitelist', "originWhitelist: ['*'],", '', 'android reach: no other scheme opens'],
    ['geolocationEnabled', 'geolocationEnabled: false,', '', 'android reach: location is refused to a page'],
    ['mediaCapturePermissionGrantType', "mediaCapturePermissionGrantType: 'deny',", '', 'ios reach: the camera is refused to a page'],
    ['allowsLinkPreview', 'allowsLinkPreview: false,', '', 'ios reach: a long press'],
    ['allowsInlineMediaPlayback', 'allowsInlineMediaPlayback: true,', '', 'ios ordinary-pages: a video'],
    ['script at document start', 'injectedJavaScriptBeforeContentLoaded: PAGE_SCRIPT,', '', 'ios private-details: closed-shadow'],
    ['script in frames', 'injectedJavaScriptBeforeContentLoadedForMainFrameOnly: false,', '', 'ios private-details: foreign-frame'],
    ['javaScriptEnabled', 'javaScriptEnabled: !isLookOnly,', '', 'ios screening: runs no script'],
    ['allowsFullscreenVideo left off', 'const GUARDS = {', 'const GUARDS = { allowsFullscreenVideo: true,', 'android reach: full screen is withheld'],
    ['windows without a tap left off', 'const GUARDS = {', 'const GUARDS = { javaScriptCanOpenWindowsAutomatically: true,', 'android reach: none opens without a tap'],
  ],
  [`${FEATURE}/webview-events.js`]: [
    ['onShouldStartLoadWithRequest', 'onShouldStartLoadWithRequest:', 'unused:', 'android screening: from link-to-risky'],
    ['onOpenWindow', 'onOpenWindow:', 'unused:', 'android screening: from popup-to-risky'],
    ['onMessage', 'onMessage:', 'unused:', 'android private-details: adds later'],
    ['onFileDownload', 'onFileDownload:', 'unused:', 'ios reach: an attachment'],
    ['onLoadSubResourceError', 'onLoadSubResourceError:', 'unused:', 'android controls: bad-certificate'],
    ['onError on Android', "onError: (error) => [{ type: 'failed', kind: failureKind(error), url", "unused: (error) => [{ type: 'failed', kind: failureKind(error), url", 'android controls: redirect-loop'],
    ['onError on iOS', "onError: (error) => [{ type: 'failed', kind: failureKind(error) }", "unused: (error) => [{ type: 'failed', kind: failureKind(error) }", 'ios controls: redirect-loop'],
    ['onRenderProcessGone', 'onRenderProcessGone:', 'unused:', 'android controls: a crashed renderer'],
    ['onContentProcessDidTerminate', 'onContentProcessDidTerminate:', 'unused:', 'ios controls: a crashed renderer'],
    ['distrust of a loading address', 'Boolean(committedUrl) || !loading', 'true', 'ios banner: never loads'],
  ],
  [`${FEATURE}/visit.store.js`]: [
    ['wipe before opening', 'loadPolicy(), wipeBrowsingData()', 'loadPolicy()', 'android isolation: stored before it opened'],
    ['no page after a failed wipe', " || wipe === 'failed'", '', 'android isolation: no page loads until'],
    ['wipe on closing', 'if (!policy) return Promise.resolve(null);', "return Promise.resolve('complete');", 'android isolation: closing leaves nothing'],
    ['holding the keyboard', "run(prompt ? 'hold' : 'release')", "run('release')", 'android private-details: grabs-focus'],
  ],
  'app/_layout.jsx': [
    ['wipe at launch', 'wipeAtLaunch();', '', 'android isolation: wiped at launch'],
  ],
  [`${FEATURE}/policy/requests.js`]: [
    ['screening a request', 'return needsWarning(state, place) ? interrupt', 'return false ? interrupt', 'android screening: from redirect-to-risky'],
    ['private address on request', "if (isOffLimits(state, place)) return block(state, 'local');\n  if (fileKindOf", 'if (fileKindOf', 'android screening: however it is spelt'],
    ['installer by name', "fileKindOf(place.address.path) === 'app'", 'false', 'android reach: an app is never requested'],
    ['screening a frame', 'return frameRequested(state, place);', 'return { isAllowed: true };', 'ios screening: a frame loads neither'],
    ['screening a popup', 'objectionTo(state, place) ?? openPlace', 'openPlace', 'android screening: from new-tab-to-risky'],
    ['nameless page on request', 'INLINE_DOCUMENT.test(url) && isFrame', 'INLINE_DOCUMENT.test(url)', 'ios banner: no address.*false'],
    ['universal links', 'mayOpenApp && changesHost', 'false', 'ios reach: an installed app claims'],
    ['no app from a Risky page', 'isDistrusted(state, state.page ?? state.start)', 'false', 'android screening: open no other app'],
    ['asking before another app', "interrupt(state, { kind: 'handoff', handoff })", '{ appLink: handoff.url }', 'ios reach: starts by itself'],
  ],
  [`${FEATURE}/policy/commits.js`]: [
    ['screening a commit', 'if (needsWarning(state, place))', 'if (false)', 'android screening: after post-to-risky'],
    ['private address on commit', 'if (isOffLimits(state, place))', 'if (false)', 'android screening: after a form posts'],
    ['nameless page on commit', "return closeWith(state, 'nameless');", 'return {};', 'android banner: no address.*true'],
    ['cover for an unasked load', 'state.isCovered || isUnasked', 'state.isCovered', 'android screening: after post-to-risky'],
    ['cover until iOS commits', 'isSameSite ? {} : { isCovered: true }', '{}', 'ios banner: a slow page'],
  ],
  [`${FEATURE}/policy/visit.js`]: [
    ['screening the first page', 'objectionTo(next, start) ?? ', '', 'android screening: as the first page'],
    ['locking on a Risky check', 'if (!mustLock) return', 'return', 'ios screening: begins when'],
  ],
  [`${FEATURE}/policy/standing.js`]: [
    ['verdict for its own site only', " && judged.siteId === place.siteId", '', "android banner: one tenant's verdict"],
    ['unlocking one site only', '&& !state.unlocked.includes(place.siteId)', '&& state.unlocked.length === 0', 'ios screening: takes a second step'],
  ],
  [`${FEATURE}/policy/prompts.js`]: [
    ['warning again on another site', 'warned.includes(page.siteId) ||', 'warned.length > 0 ||', 'ios private-details: once per site'],
  ],
  [`${FEATURE}/policy/handoff.js`]: [
    ['dial codes', '/[*#]/.test(target)', 'false', 'ios reach: a dial code'],
    ['ambiguous payments', ' || isAmbiguous', '', 'android reach: reads two ways'],
  ],
  [`${FEATURE}/policy/blocking.js`]: [
    ['cap on questions', 'declines < MOST_DECLINED_PROMPTS', 'true', 'android reach: cannot trap'],
  ],
  [`${FEATURE}/policy/failures.js`]: [
    ['cap on crashes', 'crashes < MOST_CRASHES', 'true', 'ios controls: a crashed renderer'],
  ],
  [`${FEATURE}/policy/place.js`]: [
    ['punycode for mixed scripts', 'displayHost(host)', "require('punycode/').toUnicode(host)", 'ios banner: mixes scripts'],
  ],
  [`${FEATURE}/policy/shown-address.js`]: [
    ['shortening from the front', 'prefix.length > room', 'false', 'android banner: a long name'],
    ['"Not secure"', "address.scheme === 'https'", 'true', 'android banner: HTTP is'],
  ],
  [`${FEATURE}/page-script/injected/capabilities.js`]: [
    ['script: alert', "['alert', 'print']", '[]', 'ios reach: a flood of dialogs'],
    ['script: confirm', "['confirm']", '[]', 'android reach: a flood of dialogs'],
    ['script: prompt', "['prompt']", '[]', 'android reach: a flood of dialogs'],
    ['script: camera', "['getUserMedia'],", '[],', 'android reach: camera is refused and'],
    ['script: location', "['getCurrentPosition', 'watchPosition']", '[]', 'ios reach: location is refused and'],
    ['script: full screen', "['requestFullscreen', 'webkitRequestFullscreen']", '[]', 'android reach: full-screen is refused'],
    ['script: showPicker', "['showPicker']", '[]', 'android reach: opens by picker'],
    ['script: detached clicks', "['click'], guardingClicks", '[], guardingClicks', 'ios reach: opens by detached'],
    ['script: download links', "'a[download][href]'", "'none'", 'android reach: offers by link'],
    ['script: file fields', 'isFileInput(path[0])', 'false', 'ios reach: opens by label'],
  ],
  [`${SCREEN}/PageArea.jsx`]: [
    ['the cover', '!isShowing && !failure && <Cover />', 'false', 'android screening: after post-bounced'],
  ],
  [`${SCREEN}/SecureBrowser.jsx`]: [
    ['cover in the background', 'browser.isAway && ', 'false && ', 'ios isolation: covered while'],
  ],
  [`${FEATURE}/hooks/useBrowser.js`]: [
    ['warning before the system browser', 'visit.url, visit.verdict', "visit.url, 'safe'", 'android controls: warns before'],
  ],
};
