const PREFIX = '{"guard":';
const LONGEST_MESSAGE = 2048;
const MOST_NAMES = 8;
const FIELDS = ['password', 'otp', 'card', 'upiPin', 'aadhaar', 'pan', 'unseen'];
const ATTEMPTS = ['camera', 'microphone', 'location', 'files', 'fullScreen', 'print', 'app'];

const isText = (value) => typeof value === 'string';

/** Cheap enough to run on a flood. Pages post messages of their own to any app that hosts them. */
export const looksLikeOurs = (data) =>
  isText(data) && data.length <= LONGEST_MESSAGE && data.startsWith(PREFIX);

function parse(data) {
  try {
    return JSON.parse(data);
  } catch {
    return {};
  }
}

/** Any frame can forge one, so only known shapes come through. Null for everything else. */
export function readMessage(data) {
  const { guard, what, file, origin, field, focused, names } = parse(data);
  if (guard === 'blocked') return ATTEMPTS.includes(what) ? { guard, what } : null;
  if (guard === 'download') return isText(file) ? { guard, file } : null;
  if (guard !== 'page' || !isText(origin)) return null;
  return {
    guard,
    origin,
    field: FIELDS.includes(field) ? field : null,
    isFocused: focused === true,
    names: Array.isArray(names) ? names.filter(isText).slice(0, MOST_NAMES) : [],
  };
}
