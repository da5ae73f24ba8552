const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const KEEP_LATEST_INTENT = `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`;

/**
 * When Android restores a killed activity for a tapped notification, the link arrives before
 * JavaScript is listening. Keeping it as the activity's intent lets `Linking.getInitialURL` see it.
 */
module.exports = function withLatestLink(config) {
  return withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: KEEP_LATEST_INTENT,
      tag: 'latest-link',
      anchor: /^class MainActivity\b.*\{/,
      offset: 1,
      comment: '  //',
    }).contents;
    return mod;
  });
};
