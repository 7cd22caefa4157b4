const { AndroidConfig, withEntitlementsPlist } = require('expo/config-plugins');

const withoutApplePush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** Alerts are local, but expo-notifications asks for vendor push. List it before that plugin. */
module.exports = (config) =>
  AndroidConfig.Permissions.withBlockedPermissions(withoutApplePush(config), [
    'com.google.android.c2dm.permission.RECEIVE',
  ]);
