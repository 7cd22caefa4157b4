import assert from 'node:assert/strict';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { APP_DIR, linkedModules, prebuild } from './support/expo.js';
import { syntaxFaults } from './support/syntax.js';

const { XML } = createRequire(`${APP_DIR}/`)('expo/config-plugins');

const attribute = (name) => (element) => element.$[`android:${name}`];
const namesOf = (elements = []) => elements.map(attribute('name'));
const filtersFor = (activity, action) =>
  activity['intent-filter'].filter((filter) =>
    namesOf(filter.action).includes(`android.intent.action.${action}`),
  );
const readXml = (file) => XML.readXMLAsync({ path: file });

describe('the generated Android project', () => {
  let project, manifest, application, modules;
  const activity = (name) => application.activity.find((one) => namesOf([one])[0].endsWith(name));
  const sourceDirs = () => modules.flatMap(({ projects = [] }) => projects.map((p) => p.sourceDir));

  before(async () => {
    [project, modules] = await Promise.all([prebuild('android'), linkedModules('android')]);
    ({ manifest } = await readXml(project.pathOf('app/src/main/AndroidManifest.xml')));
    [application] = manifest.application;
  });
  after(() => project.remove());

  test('takes every web link, as a browser must', () => {
    const filter = filtersFor(activity('.MainActivity'), 'VIEW').find(({ data }) =>
      data.map(attribute('scheme')).includes('https'),
    );
    for (const scheme of ['http', 'HTTP', 'HTTPS', 'Https']) {
      assert.ok(filter.data.map(attribute('scheme')).includes(scheme), scheme);
    }
    assert.deepEqual(filter.data.map(attribute('host')).filter(Boolean), []);
    assert.deepEqual(namesOf(filter.category).sort(), [
      'android.intent.category.BROWSABLE',
      'android.intent.category.DEFAULT',
    ]);
  });

  test('takes the sign-in redirect, and may see the other browsers', () => {
    const data = filtersFor(activity('.MainActivity'), 'VIEW').flatMap((filter) => filter.data);
    assert.ok(data.map(attribute('scheme')).includes('urlsafetychecker'));
    assert.deepEqual(manifest.queries[0].intent[0].data.map(attribute('scheme')), ['https']);
  });

  test('forgets the link that started a restored activity, before React Native reads it', async () => {
    const file = 'app/src/main/java/org/urlsafetychecker/app/MainActivity.kt';
    const source = await project.read(file);
    assert.match(source, /LAUNCHED_FROM_HISTORY[^]*intent\.data = null[^]*super\.onCreate/);
    assert.deepEqual(await syntaxFaults(file, source), []);
  });

  test('shows shared text in a see-through activity outside its own task', async () => {
    const share = activity('.ShareActivity');
    assert.deepEqual(filtersFor(share, 'SEND')[0].data.map(attribute('mimeType')), ['text/plain']);
    assert.equal(attribute('exported')(share), 'true');
    assert.equal(attribute('taskAffinity')(share), '');
    assert.equal(attribute('excludeFromRecents')(share), 'true');
    assert.deepEqual(filtersFor(activity('.MainActivity'), 'SEND'), []);

    const { resources } = await readXml(project.pathOf('app/src/main/res/values/styles.xml'));
    const theme = resources.style.find(({ $ }) => `@style/${$.name}` === attribute('theme')(share));
    assert.equal(theme.item.find(({ $ }) => $.name === 'android:windowIsTranslucent')._, 'true');
  });

  test('links a source file for the share activity and for each of our own modules', () => {
    const ours = modules
      .flatMap(({ projects = [] }) => projects)
      .filter(({ sourceDir }) => sourceDir.startsWith(path.join(APP_DIR, 'modules')));
    assert.deepEqual(ours.map(({ name }) => name).sort(), [
      'browsing-data',
      'default-browser',
      'share-sheet',
    ]);
    const classes = ours.flatMap((one) => one.modules.map(({ classifier }) => classifier));
    for (const name of [...classes, attribute('name')(activity('.ShareActivity'))]) {
      const file = `src/main/java/${name.replaceAll('.', '/')}.kt`;
      assert.ok(
        ours.some(({ sourceDir }) => fs.existsSync(path.join(sourceDir, file))),
        name,
      );
    }
  });

  test('links the listeners that wipe at launch and allow split screen', () => {
    const listeners = modules.flatMap(({ projects = [] }) => projects.flatMap((p) => p.packages));
    assert.deepEqual(listeners.filter((name) => name?.startsWith('org.urlsafetychecker')).sort(), [
      'org.urlsafetychecker.browsingdata.BrowsingDataPackage',
      'org.urlsafetychecker.sharesheet.ShareSheetPackage',
    ]);
  });

  test('bundles again when the engine, the locales or a setting has changed', async () => {
    const [inputs] = /createBundle[^]*?\n\}/.exec(await project.read('app/build.gradle'));
    for (const name of ["'../engine'", "'../locales'", "'.env'", 'EXPO_PUBLIC_']) {
      assert.ok(inputs.includes(name), name);
    }
  });

  test("asks for no more than it uses, the Expo modules' own manifests included", async () => {
    const files = sourceDirs().map((dir) => path.join(dir, 'src/main/AndroidManifest.xml'));
    const libraries = await Promise.all(files.filter(fs.existsSync).map(readXml));
    const asked = [{ manifest }, ...libraries].flatMap(
      (xml) => xml.manifest['uses-permission'] ?? [],
    );
    const removed = namesOf(asked.filter(({ $ }) => $['tools:node'] === 'remove'));
    const kept = new Set(namesOf(asked).filter((name) => !removed.includes(name)));
    assert.deepEqual([...kept].sort(), [
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.VIBRATE',
    ]);
    assert.ok(removed.includes('android.permission.RECORD_AUDIO'));
  });

  test('allows no backup, and lets the secure browser open http pages', () => {
    assert.equal(attribute('allowBackup')(application), 'false');
    // These rules leave the database and the token out of a transfer to a new phone too.
    assert.match(attribute('dataExtractionRules')(application), /secure_store/);
    assert.equal(attribute('usesCleartextTraffic')(application), 'true');
  });
});
