// The app's half of patches/react-native-webview, which asks before a page gets a dialog, a file
// or a download. The page waits meanwhile, so every question needs an answer.
import { getDocumentAsync } from 'expo-document-picker';

// A page's own message comes with the page's address, which can never be this.
const FROM_PATCH = 'webview-patch';

/**
 * Null for a page's own message. Otherwise `{ kind, id, url }`, and by kind: `text` for 'alert' and
 * 'confirm', `text` and `value` for 'prompt', `isMultiple` for 'files', and `name`, `mimeType` and
 * `canSave` for 'download'. 'downloadFailed' asks nothing. The words and names are the page's.
 */
export const readPatchMessage = ({ url, data }) =>
  url === FROM_PATCH && data ? JSON.parse(data) : null;

async function chooseFiles({ isMultiple }) {
  // A copy would lose the file's name, and Android's WebView refuses the app's own folders.
  const { assets } = await getDocumentAsync({ multiple: isMultiple, copyToCacheDirectory: false });
  return assets?.map(({ uri }) => uri);
}

/** Accepting 'files' opens the system's picker. A late or second answer does nothing. */
export function answerPage(webView, question, { isAccepted, text = '' }) {
  const send = (values) => webView?.postMessage(JSON.stringify({ id: question.id, values }));
  if (!isAccepted) send();
  else if (question.kind !== 'files') send([text]);
  else chooseFiles(question).then(send, () => send());
}
