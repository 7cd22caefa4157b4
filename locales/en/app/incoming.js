export default {
  intercept: {
    openedSafe: 'Checked: this link looks safe',
    cannotCheck: 'We cannot check this link',
    uncheckedWarning: 'It could be a scam. If you open it, do not pay or type any password or OTP.',
    openAnyway: 'Open in secure browser anyway',
    cameBack: 'The other browser sent this link back instead of opening it.',
  },
  share: {
    openInApp: 'Open in app',
    done: 'Done',
    signInTitle: 'Sign in to check this',
    signInBody: 'Open the app and sign in. We will check it right after. Do not tap it until then.',
    offline:
      'We cannot reach the server right now. This check is saved, and will finish when you next open the app online.',
    notCheckedTitle: 'Nothing was checked',
  },
  defaultBrowser: {
    purpose:
      'As your default browser, this app checks the links you tap in other apps before they open.',
    limits:
      'Some apps open links in their own browser. In those apps, tap Share and choose Url Safety Checker.',
    makeDefault: 'Set as default browser',
    isDefault: 'This app is your default browser.',
    androidSteps: '1. Open Settings.\n2. Tap “Browser app”.\n3. Choose Url Safety Checker.',
    iosSteps: '1. Open Settings.\n2. Tap “Default Browser App”.\n3. Choose Url Safety Checker.',
    notOnIphone:
      'On an iPhone this needs Apple’s approval, which this copy of the app does not have.',
    phoneOnly:
      'This works only in the phone app. On Android: Settings, Apps, Default apps, Browser app.',
  },
};
