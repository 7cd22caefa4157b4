export default {
  history: {
    search: 'Search',
    searchExample: 'Link or email address',
    clearSearch: 'Clear search',
    filters: {
      verdict: 'Verdict',
      type: 'Type',
      source: 'Source',
    },
    types: {
      url: 'Links',
      email: 'Email addresses',
    },
    all: 'All',
    noMatches: 'No checks match your search or filters.',
    showEverything: 'Show all checks',
    startChecking: 'Check now',
    remove: 'Delete %{address}',
    removed: 'Check deleted',
    undo: 'Undo',
    loading: 'Loading your checks…',
    notLoaded: 'We could not load your checks',
    notLoadedBody:
      'They are still on our server, but some may be missing here. Check your connection and try again.',
    loadAgain: 'Try again',
    clear: 'Clear all',
    clearTitle: 'Clear your whole history?',
    clearBody:
      'Every check in your history will be deleted, on all your phones. This cannot be undone.',
  },
  dashboard: {
    riskyThisMonth: {
      one: 'Risky link caught this month',
      other: 'Risky links caught this month',
    },
    noVerdictsYet: 'Your checks have no results yet. They will be counted here when they finish.',
    perDay: 'Checks per day',
    inThirtyDays: {
      one: '%{number} check in the last 30 days',
      other: '%{number} checks in the last 30 days',
    },
    today: 'Today',
    topDomains: 'Top flagged domains',
    topDomainsNote: 'Where your Risky links led most often',
    noRiskyLinks: 'No Risky links so far.',
    bySource: 'Where your checks came from',
  },
  inbox: {
    emptyTitle: 'No alerts yet',
    emptyBody: 'Alerts about links you tap or share will appear here, along with security updates.',
    hasUnread: 'You have new alerts',
    unread: 'New',
  },
  alerts: {
    url: {
      title: 'Risky link found',
      body: 'It looks like a scam, so do not open it. Tap here to see why.',
    },
    email: {
      title: 'Risky email address found',
      body: 'It looks like a scam, so do not reply or pay. Tap here to see why.',
    },
    allow: 'Allow notifications',
    notAllowed: 'Notifications are off, so alerts show only inside the app.',
    browserSettings: 'Allow notifications from the icon beside your browser’s address bar.',
  },
  settings: {
    groups: {
      display: 'Display',
      alerts: 'Notifications',
      browser: 'Default browser',
      account: 'Your account',
    },
    appearance: {
      title: 'Theme',
      system: 'Same as phone',
      light: 'Light',
      dark: 'Dark',
    },
    notifySuspicious: {
      title: 'Suspicious-link alerts',
      detail: 'When a link you tap or share is Risky',
    },
    notifyUpdates: {
      title: 'Security updates',
      detail: 'News about scams, while the app is open',
    },
    autoOpenSafe: {
      title: 'Auto-open Safe links',
      detail: 'A tapped link opens at once if it is Safe',
    },
    retention: {
      title: 'Keep history for',
      days: '%{days} days',
      forever: 'Forever',
      question: {
        one: 'Delete %{number} older check?',
        other: 'Delete %{number} older checks?',
      },
      uncounted: 'Delete checks older than %{days} days?',
      effect:
        'Checks older than %{days} days will be deleted on all your phones, now and in future. This cannot be undone.',
      confirm: 'Delete',
    },
    signOut: {
      question: 'Sign out of this phone?',
      effect:
        'Nobody else who uses this phone will see your checks. They come back when you sign in again.',
      confirm: 'Sign out',
    },
    deleteAccount: {
      question: 'Delete your account?',
      effect:
        'Your account, checks and alerts will be deleted from this phone and from our server. This cannot be undone.',
      confirm: 'Delete account',
      done: 'Your account has been deleted.',
      notDone: 'Your account is not deleted yet',
      unsure: 'Your account may already be deleted',
      unsureBody:
        'The connection was lost before our server replied. If the account is gone, your checks will be deleted from this phone as soon as it is back online.',
      refused: 'Our server could not delete it. Please try again.',
    },
  },
};
