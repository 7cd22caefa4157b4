import Bugsnag from '@bugsnag/expo';

// Anything that could be a link, a host, an email address or a token.
const PRIVATE_WORD = /[.。．｡@:/\\%=]\S|\S{24}/;
const SAFE_SECTIONS = ['app', 'device'];

const withoutPrivateWords = (text = '') =>
  text.replace(/\S+/g, (word) => (PRIVATE_WORD.test(word) ? '[removed]' : word));

function scrubError(error) {
  const message = error.errorMessage;
  // A stack begins with the message, and Bugsnag's parser can take its lines for frames.
  error.stacktrace = error.stacktrace.filter(({ file }) => file && !message.includes(file));
  error.errorMessage = withoutPrivateWords(message);
}

function scrubReport(event) {
  event.errors.forEach(scrubError);
  // A thrown value that is not an Error is attached whole, under a section name that varies.
  Object.keys(event.toJSON().metaData)
    .filter((section) => !SAFE_SECTIONS.includes(section))
    .forEach((section) => event.clearMetadata(section));
}

/** Does nothing unless the app was built with a Bugsnag key. */
export function startCrashReports() {
  const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;
  if (!apiKey) return;
  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    // Console, network and error breadcrumbs all carry addresses.
    enabledBreadcrumbTypes: [],
    logger: null,
    onError: scrubReport,
  });
}

export function reportError(error) {
  if (Bugsnag.isStarted()) Bugsnag.notify(error);
}
