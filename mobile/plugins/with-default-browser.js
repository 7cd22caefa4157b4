const {
  CodeGenerator,
  withEntitlementsPlist,
  withInfoPlist,
  withMainActivity,
  withPlugins,
  withPodfile,
} = require('expo/config-plugins');

const FORGET_OLD_LINK = `\
    val fromRecents = intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY != 0
    if (fromRecents || savedInstanceState != null) intent.data = null`;

/** Android replays the link that started an activity whenever it restores that activity. */
const withoutReplayedLinks = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: FORGET_OLD_LINK,
      tag: 'forget-old-link',
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return mod;
  });

const withWebSchemes = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.CFBundleURLTypes.push({ CFBundleURLSchemes: ['http', 'https'] });
    return mod;
  });

const withBrowserEntitlement = (config) =>
  withEntitlementsPlist(config, (mod) => {
    mod.modResults['com.apple.developer.web-browser'] = true;
    return mod;
  });

/** It asks for the photo library, for which a default browser may not have a purpose string. */
const withoutImagePicker = (config) =>
  withPodfile(config, (mod) => {
    mod.modResults.contents = mod.modResults.contents.replace(
      /use_expo_modules!$/m,
      'use_expo_modules!(exclude: ["expo-image-picker"])',
    );
    return mod;
  });

/** `ios` is opt-in because signing fails until Apple grants the entitlement. */
module.exports = (config, { ios }) =>
  withPlugins(config, [
    withoutReplayedLinks,
    ...(ios ? [withWebSchemes, withBrowserEntitlement, withoutImagePicker] : []),
  ]);
