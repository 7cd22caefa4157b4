export default {
  common: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    language: 'Language',
    copied: 'Copied',
    copyFailed: 'Could not copy. Try again.',
    saveFailed: 'This could not be saved on your phone. Free some space and try again.',
    offline: 'You are offline. Checks will finish later.',
    noChecksYet: 'No checks yet — paste a link or scan a code.',
  },
  tabs: {
    check: 'Check',
    history: 'History',
    dashboard: 'Dashboard',
    inbox: 'Inbox',
    preferences: 'Settings',
  },
  verdict: {
    safe: 'Safe',
    risky: 'Risky',
    unknown: 'Unknown',
    pending: 'Pending',
    failed: 'Failed',
  },
  source: {
    manual: 'Typed or pasted',
    qr: 'QR code',
    share: 'Shared',
    browser: 'Browser',
    recheck: 'Recheck',
  },
  signIn: {
    nameStart: 'Url Safety',
    nameEnd: 'Checker',
    promise: 'Not sure about a link, an email address or a QR code? Check it here first.',
    button: 'Sign in',
    problems: {
      expired: 'You have been signed out. Please sign in again.',
      unfinished: 'Sign-in did not finish. Please try again.',
      unreachable: 'We could not reach the server. Check your connection and try again.',
      noServer:
        'This copy of the app has no secure (HTTPS) server address. Ask whoever gave it to you for a new one.',
    },
  },
  permissions: {
    saveImage:
      'This saves the image you chose to your gallery. The app cannot see your other photos.',
    camera:
      'The camera reads QR codes. A photo is sent only if you take one to upload to a website.',
    microphone: 'The microphone is used only if you record a video to upload to a website.',
    photos: 'Only the photo you choose is read, to find its QR code. It is not sent anywhere.',
  },
  crash: {
    title: 'Something went wrong',
    body: 'The problem is in the app, not your phone. Do not open a link until it has been checked.',
  },
};
