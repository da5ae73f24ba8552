const { withAppBuildGradle } = require('expo/config-plugins');

const TEMPLATE_SIGNING = /(\brelease \{\n)(?:\s*\/\/.*\n)*( *signingConfig signingConfigs\.)debug/;
const OWN_SIGNING = 'signingConfig signingConfigs.release';

// Without these properties, debug builds work and Gradle refuses to package a release.
const OWN_KEY = `signingConfigs {
        release {
            if (project.hasProperty('SCROLL_DISTANCE_STORE_FILE')) {
                storeFile file(project.property('SCROLL_DISTANCE_STORE_FILE'))
                storePassword project.property('SCROLL_DISTANCE_STORE_PASSWORD')
                keyAlias project.property('SCROLL_DISTANCE_KEY_ALIAS')
                keyPassword project.property('SCROLL_DISTANCE_KEY_PASSWORD')
            }
        }`;

/** The template signs releases with a public key, with which anyone could sign an "update". */
module.exports = function withOwnSigningKey(config) {
  return withAppBuildGradle(config, (mod) => {
    const gradle = mod.modResults.contents;
    if (gradle.includes(OWN_SIGNING)) return mod;
    if (!TEMPLATE_SIGNING.test(gradle)) {
      throw new Error('Could not find the release signing line in android/app/build.gradle.');
    }
    mod.modResults.contents = gradle
      .replace(TEMPLATE_SIGNING, '$1$2release')
      .replace('signingConfigs {', OWN_KEY);
    return mod;
  });
};
