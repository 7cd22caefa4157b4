const { AndroidConfig, withAndroidManifest, withAndroidStyles } = require('expo/config-plugins');

const ACTIVITY = 'org.urlsafetychecker.sharesheet.ShareActivity';
const THEME = { name: 'Theme.App.ShareSheet', parent: 'AppTheme' };
const SEE_THROUGH = {
  'android:windowIsTranslucent': 'true',
  'android:windowBackground': '@android:color/transparent',
  'android:windowAnimationStyle': '@android:style/Animation.Dialog',
};

const named = (name) => [{ $: { 'android:name': name } }];

function addActivity(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  const main = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults);
  const shareActivity = {
    $: {
      'android:name': ACTIVITY,
      'android:exported': 'true',
      'android:theme': `@style/${THEME.name}`,
      // Outside the app's task, so that the app which shared stays on screen behind the sheet.
      'android:taskAffinity': '',
      'android:excludeFromRecents': 'true',
      'android:noHistory': 'true',
      // A restart would check the link a second time.
      'android:configChanges': `${main.$['android:configChanges']}|fontScale|density`,
    },
    'intent-filter': [
      {
        action: named('android.intent.action.SEND'),
        category: named('android.intent.category.DEFAULT'),
        data: [{ $: { 'android:mimeType': 'text/plain' } }],
      },
    ],
  };
  const others = application.activity.filter(({ $ }) => $['android:name'] !== ACTIVITY);
  application.activity = [...others, shareActivity];
  return config;
}

function addTheme(config) {
  for (const [name, value] of Object.entries(SEE_THROUGH)) {
    config.modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, {
      add: true,
      parent: THEME,
      name,
      value,
    });
  }
  return config;
}

/** Lists the app in Android's share menu. The activity itself is in modules/share-sheet. */
module.exports = (config) => withAndroidStyles(withAndroidManifest(config, addActivity), addTheme);
