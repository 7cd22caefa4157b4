// Android's WebViewClient.ERROR_* codes.
const ANDROID_REDIRECT_LOOP = -9;
const ANDROID_SSL_HANDSHAKE = -11;

// iOS's NSURLError codes.
const IOS_OFFLINE = [-1009, -1018, -1020];
const IOS_REDIRECT_LOOP = -1007;
const isIosCertificateError = (code) => code <= -1200 && code >= -1206;

/** Which of our error pages a WebView's error gets. The two platforms' codes do not overlap. */
export function failureKind({ code, description = '' }) {
  if (IOS_OFFLINE.includes(code) || description.includes('INTERNET_DISCONNECTED')) return 'offline';
  if (code === ANDROID_REDIRECT_LOOP || code === IOS_REDIRECT_LOOP) return 'loop';
  const isCertificate =
    code === ANDROID_SSL_HANDSHAKE ||
    description.startsWith('SSL error') ||
    isIosCertificateError(code);
  return isCertificate ? 'certificate' : 'unreachable';
}
