import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { APP_DIR } from './support/expo.js';
import { isNativeSource, syntaxFaults } from './support/syntax.js';

const read = (file) => fs.readFileSync(path.join(APP_DIR, file), 'utf8');

const { version } = JSON.parse(read('node_modules/react-native-webview/package.json'));
const sections = read(`patches/react-native-webview+${version}.patch`).split('\n+++ b/').slice(1);

for (const section of sections) {
  const [file, ...lines] = section.split('\n');

  test(`the installed ${path.basename(file)} carries the patch`, () => {
    const source = read(file);
    const added = lines.filter((line) => line.startsWith('+')).map((line) => line.slice(1));
    assert.deepEqual(
      added.filter((line) => !source.includes(line)),
      [],
    );
  });

  if (isNativeSource(file)) {
    test(`the patched ${path.basename(file)} parses`, async () => {
      assert.deepEqual(await syntaxFaults(file, read(file)), []);
    });
  }
}

test('both halves of each private name agree', () => {
  const patch = sections.join('');
  const count = (text, name) => text.split(name).length - 1;
  // Once for each platform.
  assert.equal(count(patch, '"webview-patch"'), 2);
  assert.equal(count(read('src/lib/webview-patch.js'), "'webview-patch'"), 1);
  for (const source of [patch, read('modules/browsing-data/ios/BrowsingDataModule.swift')]) {
    assert.equal(count(source, '"WipeBrowsingData"'), 1);
  }
});

const LIBRARY = 'node_modules/react-native-webview';
const iosView = read(`${LIBRARY}/apple/RNCWebViewImpl.m`);

test('a page that posts `undefined` puts no nil in a dictionary on iOS', () => {
  assert.deepEqual(iosView.match(/message\.body(?! \?:).*/g), null);
});

test('both ways into a download on iOS reach the delegate that asks the app', () => {
  assert.match(iosView, /shouldPerformDownload \? WKNavigationActionPolicyDownload/);
  const ways = iosView.matchAll(/(\w+) didBecomeDownload:.*\n\{\n\s*download\.delegate = self;/g);
  assert.deepEqual(
    Array.from(ways, ([, way]) => way),
    ['navigationAction', 'navigationResponse'],
  );
});

test('a reused iOS view reports no commit of the page that it held before', () => {
  assert.match(iosView, /didCommitNavigation:[^}]*if \(webView != _webView\) \{\s*return;/);
});

test('the page and its popup both outlive their renderer on Android', () => {
  for (const name of ['RNCWebViewClient', 'RNCWebChromeClient']) {
    const file = `${LIBRARY}/android/src/main/java/com/reactnativecommunity/webview/${name}.java`;
    assert.match(read(file), /boolean onRenderProcessGone\(/, name);
  }
});
