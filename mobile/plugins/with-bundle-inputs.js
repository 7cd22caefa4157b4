const { CodeGenerator, withAppBuildGradle } = require('expo/config-plugins');

const INPUTS = `\
tasks.configureEach { task ->
    if (task.name ==~ /createBundle.*JsAndAssets/) {
        def sources = ['../engine', '../locales', 'assets', 'package-lock.json', '.env', '.env.local', '.env.production']
        task.inputs.files(sources.collect { new File(rootDir.parentFile, it) })
        task.inputs.property('settings', System.getenv().findAll { it.key.startsWith('EXPO_PUBLIC_') })
    }
}`;

/** Gradle watches only the scripts under mobile/, and would ship the last bundle again. */
module.exports = (config) =>
  withAppBuildGradle(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: INPUTS,
      tag: 'bundle-inputs',
      anchor: /^android \{/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
