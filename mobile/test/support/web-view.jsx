// Stands in for react-native-webview where a test only asks which pages were opened.
import { useEffect } from 'react';

export const openedPages = [];

export function WebView({ source }) {
  useEffect(() => void openedPages.push(source.uri), [source.uri]);
  return null;
}

beforeEach(() => {
  openedPages.length = 0;
});
