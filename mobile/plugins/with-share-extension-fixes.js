const fs = require('node:fs');
const path = require('node:path');
const plist = require('@expo/plist').default;
const { IOSConfig, withFinalizedMod, withXcodeProject } = require('expo/config-plugins');

const targetName = (config) => `${IOSConfig.XcodeUtils.sanitizedName(config.name)}ShareExtension`;

/** The library asks for iOS 15.1, which is older than the Expo modules it links. */
function matchDeploymentTarget(config) {
  const project = config.modResults;
  const appSettings = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project).buildSettings;
  const [, extension] = IOSConfig.Target.findNativeTargetByName(project, targetName(config));
  const builds = IOSConfig.XcodeUtils.getBuildConfigurationsForListId(
    project,
    extension.buildConfigurationList,
  );
  for (const [, { buildSettings }] of builds) {
    buildSettings.IPHONEOS_DEPLOYMENT_TARGET = appSettings.IPHONEOS_DEPLOYMENT_TARGET;
  }
  return config;
}

function correctInfoPlist(config) {
  const file = path.join(config.modRequest.platformProjectRoot, targetName(config), 'Info.plist');
  const info = {
    ...plist.parse(fs.readFileSync(file, 'utf8')),
    CFBundleDisplayName: config.name,
    UIRequiredDeviceCapabilities: ['arm64'],
    NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
  };
  fs.writeFileSync(file, plist.build(info));
  return config;
}

/** Settings for which expo-share-extension has no option. List it before that plugin. */
module.exports = (config) =>
  withFinalizedMod(withXcodeProject(config, matchDeploymentTarget), ['ios', correctInfoPlist]);
