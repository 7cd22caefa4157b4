// Bugsnag's Expo client cannot load in a browser, so the web build reports nothing.
export function startCrashReports() {}

export function reportError() {}
